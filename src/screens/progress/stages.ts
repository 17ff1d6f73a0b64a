import type { Stage } from '@/flashing/session';

export const STAGE_LABELS: Record<Stage, string> = {
  connecting: 'Connecting',
  syncing: 'Syncing',
  erasing: 'Erasing',
  writing: 'Writing',
  verifying: 'Verifying',
};

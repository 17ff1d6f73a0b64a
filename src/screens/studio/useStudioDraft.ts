import { useStore } from 'zustand';

import type { StudioDraft } from '@/flashing/drafts';
import { useRuntime } from '@/hooks/useRuntime';

export function useStudioDraft(): [StudioDraft, (change: Partial<StudioDraft>) => void] {
  const { drafts } = useRuntime();
  return [
    useStore(drafts, ({ studio }) => studio),
    (change) => drafts.setState(({ studio }) => ({ studio: { ...studio, ...change } })),
  ];
}

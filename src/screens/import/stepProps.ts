import type { Step } from '@/storage/importing/steps';

export interface StepProps<Kind extends Step['kind']> {
  step: Extract<Step, { kind: Kind }>;
  /** Cancels the whole import. */
  onClose: () => void;
}

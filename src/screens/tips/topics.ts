import type { ComponentType } from 'react';

import type { TipTopic } from '@/base/errors';
import type { IconName } from '@/components/Icon';

import { BootloaderTip } from './BootloaderTip';
import { CablesTip } from './CablesTip';
import { RecoveryTip } from './RecoveryTip';

export const TOPICS: Record<TipTopic, { icon: IconName; when: string; Body: ComponentType }> = {
  bootloader: { icon: 'hand-left-outline', when: 'The chip does not answer', Body: BootloaderTip },
  cables: { icon: 'git-commit-outline', when: 'No device shows', Body: CablesTip },
  recovery: { icon: 'medkit-outline', when: 'The board does not start', Body: RecoveryTip },
};

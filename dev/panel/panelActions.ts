import { KIB } from '@/base/bytes';
import type { Switches, Workbench } from '@dev/sim/workbench';

import type { PanelAction } from './PillRow';

export const FAULT_SWITCHES: readonly { name: keyof Switches; label: string; detail: string }[] = [
  { name: 'denyPermission', label: 'Deny permission', detail: 'The next time Android asks' },
  { name: 'weakCable', label: 'Weak cable', detail: 'Damages bytes above 230400 baud' },
  { name: 'writeProtect', label: 'Write-protected flash', detail: 'Ignores erases and writes' },
  { name: 'stubHangs', label: 'Stub hangs', detail: 'Leaves only the ROM to flash with' },
];

export function mishapsDuringFlash(workbench: Workbench, armed: readonly string[]): PanelAction[] {
  const whileWriting = (label: string, mishap: () => void, afterBytes = 1): PanelAction => {
    const selected = armed.includes(label);
    const onPress = (): void =>
      selected ? workbench.disarm(label) : workbench.arm(label, afterBytes, mishap);
    return { label, selected, onPress };
  };
  const glitch = (kind: 'lose' | 'corrupt'): void =>
    workbench.board.faults.glitch({ direction: 'toBoard', kind, afterBytes: 12 });
  return [
    whileWriting('Pull the cable', () => workbench.unplug()),
    whileWriting('Pull it at 256 KiB', () => workbench.unplug(), 256 * KIB),
    whileWriting('Lose power', () => workbench.board.brownOut()),
    whileWriting('Lose a byte', () => glitch('lose')),
    whileWriting('Corrupt a byte', () => glitch('corrupt')),
    whileWriting('Reply 5 s late', () => workbench.board.faults.delayNextReply(5000)),
  ];
}

export function firmwareMishaps(workbench: Workbench): PanelAction[] {
  return [
    { label: 'Crash', onPress: () => workbench.board.crash() },
    { label: 'Brown out', onPress: () => workbench.board.brownOut() },
    { label: 'Hang', onPress: () => workbench.board.halt() },
    { label: 'Flood at 2 Mbaud', onPress: () => workbench.board.flood() },
  ];
}

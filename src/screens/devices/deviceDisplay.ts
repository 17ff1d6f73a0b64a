import type { BadgeProps } from '@/components/Badge';
import type { ChipInfo } from '@/esp/identify';
import type { DeviceState } from '@/usb/portOwner';

export const STATE_BADGES: Record<DeviceState, BadgeProps> = {
  detected: { label: 'Detected' },
  permissionNeeded: { label: 'Permission needed', tone: 'warn', icon: 'lock-closed' },
  connected: { label: 'Connected', tone: 'good', icon: 'checkmark' },
  busy: { label: 'Busy', tone: 'warn', icon: 'hourglass-outline' },
};

export function formatUsbId(id: number): string {
  return id.toString(16).toUpperCase().padStart(4, '0');
}

export function locksOf({ security }: ChipInfo): string[] {
  return [
    security.secureBoot && 'Secure boot',
    security.flashEncryption && 'Flash encryption',
    security.secureDownload && 'Secure download',
  ].filter((lock) => lock !== false);
}

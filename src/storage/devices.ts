import type { StoreApi } from 'zustand/vanilla';

import { isoNow } from '@/base/clock';
import type { ChipInfo } from '@/esp/identify';
import type { UsbDevice } from '@/usb/port';

import type { Device } from './schemas';
import type { Tables } from './tables';

type UsbIdentity = Pick<Device, 'vendorId' | 'productId'> & { serialNumber?: string | null };

function usbKey({ vendorId, productId, serialNumber }: UsbIdentity): string {
  return `usb-${vendorId.toString(16)}-${productId.toString(16)}-${serialNumber ?? ''}`;
}

/** A board is known by its chip's MAC. USB serials repeat, so they only stand in for it. */
export function deviceRecordId(usb: UsbDevice, chip: Pick<ChipInfo, 'mac'> | null): string {
  return chip?.mac ?? usbKey(usb);
}

/** The chip last identified behind these USB ids. It may be another board of the same make. */
export function lastSeenOn(devices: readonly Device[], usb: UsbDevice): Device | undefined {
  const key = usbKey(usb);
  const seen = devices.filter((device) => usbKey(device) === key);
  return seen.find((device) => device.chipFamily) ?? seen[0];
}

/** Every board met so far, the last seen first. */
export class Devices {
  readonly store: StoreApi<readonly Device[]>;
  private readonly tables: Tables;

  constructor(tables: Tables) {
    this.tables = tables;
    this.store = tables.devices.store;
  }

  remember(usb: UsbDevice, chip: ChipInfo | null): Promise<Device> {
    const { database, devices, clock } = this.tables;
    const id = deviceRecordId(usb, chip);
    return database.transact((change) => {
      const known = change.find(devices, id);
      change.remove(devices, id);
      return change.put(devices, {
        ...known,
        id,
        vendorId: usb.vendorId,
        productId: usb.productId,
        serialNumber: usb.serialNumber ?? undefined,
        manufacturer: usb.manufacturer ?? undefined,
        productName: usb.productName ?? undefined,
        ...(chip && {
          chipFamily: chip.chipFamily,
          chipRevision: chip.chipRevision ?? undefined,
          mac: chip.mac ?? undefined,
          flashSizeBytes: chip.flashSizeBytes ?? undefined,
          crystalMHz: chip.crystalMHz ?? undefined,
        }),
        lastSeenAt: isoNow(clock),
      });
    });
  }

  rememberBaud(id: string, heldBaud: number): Promise<void> {
    const { database, devices } = this.tables;
    return database.transact((change) => {
      const device = change.find(devices, id);
      if (device) change.put(devices, { ...device, heldBaud });
    });
  }
}

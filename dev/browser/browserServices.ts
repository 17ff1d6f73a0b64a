import { Asset } from 'expo-asset';

import type { Clock } from '@/base/clock';
import type { SourceFile } from '@/base/sourceFile';
import type { Services } from '@/platform/services';
import type { UsbSerial } from '@/usb/port';
import { portableMd5, portableSha256 } from '@dev/stores';

import { browserStores } from './browserStores';

/** The stand-in phone's own switches and gauges. */
export interface Phone {
  diskFull: boolean;
  wakeLocks: number;
  /** As "Open with Bootpin" from another app. */
  openWith(files: File[]): void;
}

function toSourceFile(file: File): SourceFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: () => undefined,
  };
}

export function chooseFiles(multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

export function browserServices(
  usb: UsbSerial,
  clock: Clock,
): { services: Services; phone: Phone } {
  const listeners = new Set<(files: SourceFile[]) => void>();
  const phone: Phone = {
    diskFull: false,
    wakeLocks: 0,
    openWith: (files) => listeners.forEach((listener) => listener(files.map(toSourceFile))),
  };
  const { keyValue, files } = browserStores(phone);

  const services: Services = {
    usb,
    clock,
    keyValue,
    files,
    md5: portableMd5,
    sha256: portableSha256,
    animatesNatively: false,
    stayAwake() {
      phone.wakeLocks++;
      return () => phone.wakeLocks--;
    },
    pickFiles: async ({ multiple }) => (await chooseFiles(multiple)).map(toSourceFile),
    onIncomingFiles(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // A download stands in for the share sheet.
    async shareFile(path, type) {
      const href = URL.createObjectURL(new Blob([(await files.read(path)).slice()], { type }));
      Object.assign(document.createElement('a'), { href, download: path.split('/').pop() }).click();
    },
    copyText: (text) => navigator.clipboard.writeText(text),
    pasteText: () => navigator.clipboard.readText(),
    async readAsset(assetId) {
      const response = await fetch(Asset.fromModule(assetId).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
  return { services, phone };
}

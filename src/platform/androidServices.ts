import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { files, readAsset, shareFile } from './appFiles';
import { createNativeClock } from './clock';
import { md5, sha256 } from './digests';
import { onIncomingFiles, pickFiles } from './outsideFiles';
import type { Services } from './services';
import { createStayAwake } from './stayAwake';
import { usb } from './usb';

export function createAndroidServices(): Services {
  return {
    usb,
    clock: createNativeClock(),
    md5,
    sha256,
    keyValue: AsyncStorage,
    files,
    stayAwake: createStayAwake(),
    pickFiles,
    onIncomingFiles,
    shareFile,
    async copyText(text: string): Promise<void> {
      await setStringAsync(text);
    },
    pasteText: () => getStringAsync(),
    readAsset,
    animatesNatively: true,
  };
}

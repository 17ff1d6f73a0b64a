import { bus, cancelTimers, clock, shareWithApp } from './nativeSide';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { buildApp, factoryFlash } from '@dev/images';
import { INSTANT_TIMING, SimBoard } from '@dev/sim';

import { BackgroundWorkNative } from '../modules/background-work';
import { OutsideFilesNative } from '../modules/outside-files';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto/build/ExpoCrypto', () =>
  jest.requireActual('@/platform/__tests__/nativeCrypto'),
);

configure({ asyncUtilTimeout: 30_000 });

const contents = factoryFlash('ESP32');
const board = new SimBoard({ family: 'ESP32', clock, timing: INSTANT_TIMING, contents });

afterAll(() => {
  bus.unplug(board);
  cancelTimers();
});

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index');

async function tap(name: RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

it('starts from a shared file, and flashes it through the real adapters', async () => {
  const firmware = buildApp({ family: 'ESP32', sizeBytes: 40_000, projectName: 'lamp' });
  bus.plug(board);
  shareWithApp('lamp.bin', firmware);

  const [name, provideRoot] = register.mock.lastCall;
  const Root = provideRoot();
  expect(name).toBe('main');
  render(<Root />);
  await tap(/^Flash\./);
  await screen.findByText(/Press RESET/);

  expect(board.flash.bytes.slice(0x10000, 0x10000 + firmware.length)).toEqual(firmware);
  expect(JSON.stringify(AsyncStorage.multiSet.mock.calls)).toContain('success');
  expect(BackgroundWorkNative.startService).toHaveBeenCalledTimes(1);
  expect(BackgroundWorkNative.stopService).toHaveBeenCalledTimes(1);
  expect(OutsideFilesNative.close).toHaveBeenCalledWith(1);
  await act(async () => screen.unmount());
}, 240_000);

import '../../../modules/__tests__/installMocks';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { BackgroundWorkNative as native } from '../../../modules/background-work';
import { createNativeClock } from '../clock';
import { createStayAwake } from '../stayAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

describe('the clock', () => {
  const clock = createNativeClock();
  const fire = (call: number) =>
    native.emit('timer', { id: native.startTimer.mock.calls[call][0] });

  it('takes the time from the native side', () => {
    native.now.mockReturnValueOnce(1234.5);
    expect(clock.now()).toBe(1234.5);
  });

  it('calls back once, and only the timer that is due', () => {
    const fired = [];
    clock.schedule(3000, () => fired.push('slow'));
    clock.schedule(0, () => fired.push('quick'));
    expect(native.startTimer.mock.calls.map(([, delayMs]) => delayMs)).toEqual([3000, 0]);
    expect(fired).toEqual([]);
    fire(1);
    fire(1);
    expect(fired).toEqual(['quick']);
  });

  it('stays silent after a cancel, even if the event was already on its way', () => {
    const callback = jest.fn();
    clock.schedule(10, callback)();
    fire(0);
    expect(native.cancelTimer).toHaveBeenCalledWith(native.startTimer.mock.calls[0][0]);
    expect(callback).not.toHaveBeenCalled();
  });
});

describe('staying awake', () => {
  it('lasts until the last of several holds is released', () => {
    const stayAwake = createStayAwake();
    const endBatch = stayAwake('Waiting for the next board');
    const endFlash = stayAwake('Flashing');
    expect(native.startService).toHaveBeenLastCalledWith('Flashing');
    expect(activateKeepAwakeAsync).toHaveBeenCalled();

    endFlash();
    endFlash();
    expect(native.startService).toHaveBeenLastCalledWith('Waiting for the next board');
    expect(native.stopService).not.toHaveBeenCalled();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    endBatch();
    expect(native.stopService).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
  });

  it('runs the service even when the app has no window', async () => {
    activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No activity'));
    deactivateKeepAwake.mockRejectedValueOnce(new Error('No activity'));
    createStayAwake()('Flashing')();
    expect(native.startService).toHaveBeenCalledTimes(1);
    expect(native.stopService).toHaveBeenCalledTimes(1);
  });
});

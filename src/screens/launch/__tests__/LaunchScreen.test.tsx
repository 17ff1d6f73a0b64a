import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LaunchScreen } from '../LaunchScreen';

jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const frame = () => JSON.stringify(screen.toJSON());

async function launch(reducedMotion) {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(reducedMotion);
  const onDone = jest.fn();
  render(<LaunchScreen animatesNatively={false} onDone={onDone} />);
  await pass(100);
  return onDone;
}

test.each([false, true])(
  'with reduced motion %p it stands still or not, and ends within 2 s',
  async (still) => {
    const onDone = await launch(still);
    const early = frame();
    await pass(300);
    expect(frame() === early).toBe(still);
    expect(onDone).not.toHaveBeenCalled();
    await pass(1600);
    expect(onDone).toHaveBeenCalled();
  },
);

test('a tap skips it', async () => {
  const onDone = await launch(false);
  fireEvent.press(screen.getByLabelText('Skip'));
  expect(onDone).toHaveBeenCalled();
});

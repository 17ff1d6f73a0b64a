import { ProgressMeter } from '@/flashing/progress';
import { VirtualClock } from '@dev/sim';

function meterOf(totalBytes) {
  const clock = new VirtualClock();
  const reports = [];
  return { clock, reports, meter: new ProgressMeter(clock, totalBytes, (p) => reports.push(p)) };
}

it('gives the mean of the last two seconds, and the time left at that rate', async () => {
  const { clock, meter, reports } = meterOf(10_000);
  for (const doneBytes of [5000, 5100, 5200, 5300]) {
    await clock.advance(1000);
    meter.advanceTo(doneBytes);
  }
  expect(reports.at(-1)).toMatchObject({ bytesPerSecond: 100, secondsLeft: 47 });
});

it('holds its place while a job that started over catches up', async () => {
  const { clock, meter, reports } = meterOf(100);
  for (const doneBytes of [60, 10, 60, 70]) {
    await clock.advance(200);
    meter.advanceTo(doneBytes);
  }
  expect(reports.map(({ bytesWritten }) => bytesWritten)).toEqual([0, 60, 70]);
});

it('spares the screen a burst of reports, but never the last', () => {
  const { meter, reports } = meterOf(100);
  for (let doneBytes = 1; doneBytes <= 100; doneBytes++) meter.advanceTo(doneBytes);
  expect(reports.map(({ bytesWritten }) => bytesWritten)).toEqual([0, 100]);
});

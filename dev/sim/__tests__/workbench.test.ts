import { sleep } from '@/base/clock';
import { SIM_FAMILIES, VirtualClock } from '@dev/sim';
import { Workbench } from '@dev/sim/workbench';

test.each([...SIM_FAMILIES, 'OTA', 'Native USB', 'USB-OTG'])(
  'the %s preset boots',
  async (name) => {
    const clock = new VirtualClock();
    const workbench = new Workbench(clock);
    workbench.plug(name);
    await clock.advance(1000);
    expect(workbench.store.getState()).toMatchObject({ plugged: true, mode: 'firmware' });
  },
);

test('a new board has a new MAC, and the same one keeps its flash under a new id', async () => {
  const workbench = new Workbench(new VirtualClock());
  const firstId = workbench.plug();
  const first = workbench.board;
  first.flash.bytes[0] = 7;
  workbench.unplug();
  expect(workbench.replug()).not.toBe(firstId);
  expect(workbench.board.flash.bytes[0]).toBe(7);

  workbench.plug();
  expect(workbench.board.identity.mac).not.toBe(first.identity.mac);
  expect(await workbench.usb.list()).toHaveLength(1);
});

test('the virtual clock names a hang instead of waiting for ever', async () => {
  const clock = new VirtualClock();
  await expect(clock.run(sleep(clock, 5000), 1000)).rejects.toThrow('Hang');
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { ToggleRow } from '@/components/ToggleRow';
import { ValueRow } from '@/components/ValueRow';
import type { BoardMode } from '@dev/sim';
import { CASE_PRESETS, FAMILY_PRESETS, NO_SERIAL_PRESET } from '@dev/sim/presets';
import type { Workbench } from '@dev/sim/workbench';

import { FAULT_SWITCHES, firmwareMishaps, mishapsDuringFlash } from './panelActions';
import { type PanelAction, PillRow } from './PillRow';

const MODE_LABELS: Record<BoardMode, string> = {
  off: 'Off',
  'in reset': 'Held in reset',
  booting: 'Booting',
  firmware: 'Running its firmware',
  rom: 'In the ROM loader',
  stub: 'Running the stub',
  halted: 'Hung',
};

interface DevPanelProps {
  workbench: Workbench;
  /** Stand-ins for the phone's own behaviour. */
  actions: readonly PanelAction[];
}

export function DevPanel({ workbench, actions }: DevPanelProps): ReactElement {
  const state = useStore(workbench.store);
  const { preset, plugged, mac, mode, holdBoot } = state;
  const isOff = mode === 'off';
  const plugs = (names: readonly string[]): PanelAction[] =>
    names.map((name) => ({
      label: name,
      selected: plugged && name === preset,
      onPress: () => workbench.plug(name),
    }));
  const controls: PanelAction[] = [
    plugged
      ? { label: 'Unplug', onPress: () => workbench.unplug() }
      : { label: 'Plug it back in', onPress: () => workbench.replug(), disabled: !preset },
    {
      label: 'Hold BOOT',
      selected: holdBoot,
      onPress: () => workbench.set({ holdBoot: !holdBoot }),
    },
    { label: 'RESET', onPress: () => workbench.board.pressReset(), disabled: isOff },
  ];

  return (
    <View className="gap-4 p-4">
      <Section label="On the cable">
        <RowGroup>
          <ValueRow label="Board" value={plugged && preset ? preset : 'None'} />
          <ValueRow label="MAC" value={plugged && mac ? mac : '–'} />
          <ValueRow
            label="Chip"
            value={MODE_LABELS[mode]}
            tone={mode === 'halted' ? 'bad' : undefined}
          />
        </RowGroup>
        <PillRow actions={controls} />
      </Section>
      <Section label="Plug in a new board">
        <PillRow actions={plugs(Object.keys(FAMILY_PRESETS))} />
      </Section>
      <Section label="Or an awkward one">
        <PillRow actions={plugs([...Object.keys(CASE_PRESETS), NO_SERIAL_PRESET])} />
      </Section>
      <Section label="Lasting faults">
        <RowGroup>
          {FAULT_SWITCHES.map(({ name, ...texts }) => (
            <ToggleRow
              key={name}
              {...texts}
              value={state[name]}
              onChange={(value) => workbench.set({ [name]: value })}
            />
          ))}
        </RowGroup>
      </Section>
      <Section label="Once, during the next write">
        <PillRow actions={mishapsDuringFlash(workbench, state.armed)} disabled={isOff} />
      </Section>
      <Section label="Make the firmware" note="RESET ends a hang or a flood.">
        <PillRow actions={firmwareMishaps(workbench)} disabled={mode !== 'firmware'} />
      </Section>
      <Section label="Phone">
        <PillRow actions={actions} />
      </Section>
    </View>
  );
}

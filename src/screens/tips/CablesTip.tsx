import type { ReactElement } from 'react';

import { Card, RowGroup } from '@/components/Card';
import { LinkDrawing } from '@/components/LinkDrawing';
import { ListRow, type RowContentProps } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Steps } from '@/components/Steps';

export const CABLE_CHECKS: readonly RowContentProps[] = [
  {
    icon: 'battery-charging-outline',
    title: 'Charge-only cable?',
    detail: 'It lights the board but carries no data.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'OTG adapter',
    detail: 'Your phone may need one, or OTG turned on in its settings.',
  },
  {
    icon: 'swap-horizontal',
    title: 'USB-C to USB-C',
    detail: 'Many boards get no power from it. Go through USB-A.',
  },
];

const STEPS = [
  'Put the OTG adapter in the phone, not in the board.',
  'Join the adapter to the board with a cable that carries data.',
  'Choose OK when Android asks.',
];

export function CablesTip(): ReactElement {
  return (
    <>
      <Card className="gap-4 p-4">
        <LinkDrawing labelled />
        <Steps steps={STEPS} />
      </Card>
      <Section label="If no device shows">
        <RowGroup>
          {CABLE_CHECKS.map((check) => (
            <ListRow key={check.title} {...check} />
          ))}
          <ListRow
            icon="flash-off-outline"
            title="Too little power"
            detail="A board with a display or motors may need a powered hub."
          />
        </RowGroup>
      </Section>
    </>
  );
}

import type { ReactElement } from 'react';

import { ButtonStep } from '@/components/BootPrompt';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Steps } from '@/components/Steps';
import { Typography } from '@/components/Typography';

const AFTER_A_FAILURE = [
  'Reconnect the cable.',
  'Tap Retry. Whatever was already written is skipped.',
  'If it keeps failing, try a shorter cable or a powered hub.',
];

const FRESH_START = [
  'Get the project’s factory or merged image. It brings its own bootloader.',
  'Back up the board from Device Details, if its settings matter.',
  'Flash the image with “Erase all first” on.',
];

export function RecoveryTip(): ReactElement {
  return (
    <>
      <Typography tone="soft">
        Bootloader mode is built into the chip, so a failed flash can always be done again.
      </Typography>
      <Section label="The flash stopped midway">
        <Card className="gap-4 p-3">
          <Steps steps={AFTER_A_FAILURE} />
          <ButtonStep pressed={['BOOT', 'RESET']} text="No answer? Hold BOOT and press RESET." />
        </Card>
      </Section>
      <Section label="It flashed but does not start">
        <Card className="p-3">
          <ButtonStep
            pressed={['RESET']}
            text="Open Console and press RESET. Bootpin reads the boot log for you."
          />
        </Card>
      </Section>
      <Section label="Start afresh">
        <Card className="p-3">
          <Steps steps={FRESH_START} />
        </Card>
      </Section>
    </>
  );
}

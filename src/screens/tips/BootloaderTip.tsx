import type { ReactElement } from 'react';

import { BootSteps } from '@/components/BootPrompt';
import { Card, RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { ValueRow } from '@/components/ValueRow';
import { CHIPS } from '@/esp/chips';

export function BootloaderTip(): ReactElement {
  return (
    <>
      <Typography tone="soft">
        A chip takes new firmware only in bootloader mode, also called download mode. Most boards
        enter it by themselves. If yours has no auto-reset, use its buttons.
      </Typography>
      <Section
        label="With two buttons"
        note="BOOT may be marked IO0 or FLASH. RESET may be marked EN or RST."
      >
        <Card className="p-3">
          <BootSteps />
        </Card>
      </Section>
      <Section label="With no BOOT button">
        <Typography tone="soft" className="px-1">
          Wire this pin to GND, then plug the board in. Remove the wire after flashing.
        </Typography>
        <RowGroup>
          {CHIPS.map(({ family, bootGpio }) => (
            <ValueRow key={family} label={family} value={`GPIO${bootGpio}`} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

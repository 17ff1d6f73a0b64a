import type { ReactElement } from 'react';

import type { ByteRange } from '@/base/bytes';
import { formatAddress, formatDateTime, formatDuration, formatSize } from '@/base/format';
import { flashBaudLabel } from '@/components/BaudRow';
import { RowGroup } from '@/components/Card';
import { CopyRow } from '@/components/CopyRow';
import { Section } from '@/components/Section';
import { ValueRow } from '@/components/ValueRow';
import { durationOf } from '@/storage/history';
import type { FlashRecord } from '@/storage/schemas';

function placeOf({ offset, sizeBytes }: ByteRange): string {
  return `${formatSize(sizeBytes)} at ${formatAddress(offset)}`;
}

interface RecordSectionsProps {
  record: FlashRecord;
}

export function RecordSections({ record }: RecordSectionsProps): ReactElement {
  const { entries, keptRanges, options } = record;
  const headerRows = Object.entries({
    'Flash mode': options.flashMode,
    'Flash frequency': options.flashFreq,
    'Flash size': options.flashSize,
  }).filter(([, value]) => value !== 'keep');

  return (
    <>
      <Section label="Board">
        <RowGroup>
          <ValueRow label="Device" value={record.deviceName} />
          <ValueRow label="Chip" value={record.chipFamily} />
          {record.mac ? <CopyRow label="MAC" value={record.mac} /> : null}
        </RowGroup>
      </Section>
      {entries.length > 0 && (
        <Section label="Firmware">
          {entries.map(({ firmwareName, md5, ...range }, index) => (
            <RowGroup key={index}>
              <ValueRow label={placeOf(range)} value={firmwareName} />
              <CopyRow label="MD5" value={md5} />
            </RowGroup>
          ))}
        </Section>
      )}
      {keptRanges.length > 0 && (
        <Section label="Kept on the board">
          <RowGroup>
            {keptRanges.map((range) => (
              <ValueRow key={range.offset} label={range.label} value={placeOf(range)} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section label="Flash">
        <RowGroup>
          <ValueRow label="Started" value={formatDateTime(record.startedAt)} />
          {record.errorCode !== 'INTERRUPTED' && (
            <ValueRow label="Duration" value={formatDuration(durationOf(record))} />
          )}
          <ValueRow label="Baud rate" value={flashBaudLabel(record.baud)} />
          <ValueRow label="Erase all" value={record.eraseAll ? 'Yes' : 'No'} />
          {headerRows.map(([label, value]) => (
            <ValueRow key={label} label={label} value={value} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

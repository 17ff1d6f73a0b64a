import type { ReactElement } from 'react';

import { formatAddress, formatDateTime, formatSize } from '@/base/format';
import { RowGroup } from '@/components/Card';
import { CopyRow } from '@/components/CopyRow';
import { ValueRow } from '@/components/ValueRow';
import type { Firmware } from '@/storage/schemas';

import { firmwareKind } from './librarySearch';

interface FirmwareFactRowsProps {
  firmware: Firmware;
}

export function FirmwareFactRows({ firmware }: FirmwareFactRowsProps): ReactElement {
  const { facts, backup } = firmware;
  const rows = {
    Kind: firmwareKind(firmware),
    Chip: firmware.chipFamily,
    Project: facts.projectName,
    Version: facts.version,
    'From board': backup?.mac,
    'From address': backup && formatAddress(backup.offset),
    Size: formatSize(firmware.sizeBytes),
    [backup ? 'Backed up' : 'Imported']: formatDateTime(firmware.importedAt),
  };
  return (
    <RowGroup>
      {Object.entries(rows).map(([label, value]) =>
        value ? <ValueRow key={label} label={label} value={value} /> : null,
      )}
      <CopyRow label="MD5" value={firmware.md5} />
    </RowGroup>
  );
}

import { useState, type ReactElement } from 'react';

import { isoNow, sleep } from '@/base/clock';
import { formatCount } from '@/base/format';
import { Button } from '@/components/Button';
import { MenuSheet } from '@/components/MenuButton';
import { useAttempt } from '@/hooks/useAttempt';
import { useRuntime } from '@/hooks/useRuntime';
import { exportHistory, type ExportFormat } from '@/storage/historyExport';
import type { FlashRecord } from '@/storage/schemas';

const FORMATS = [
  { format: 'json', title: 'JSON', detail: 'Every detail', icon: 'code-slash-outline' },
  { format: 'zip', title: 'ZIP', detail: 'The JSON, compressed', icon: 'archive-outline' },
  { format: 'csv', title: 'CSV', detail: 'For a spreadsheet', icon: 'grid-outline' },
] as const;

/** Lets the spinner reach the screen before a long export takes the JS thread. */
const DRAW_MS = 30;

interface ExportButtonProps {
  records: readonly FlashRecord[];
}

export function ExportButton({ records }: ExportButtonProps): ReactElement {
  const { services, storage } = useRuntime();
  const [choosing, setChoosing] = useState(false);
  const [exporting, runExport] = useAttempt();
  const label = `Export ${formatCount(records.length, 'record')}`;

  const share = async (format: ExportFormat): Promise<void> => {
    await sleep(services.clock, DRAW_MS);
    const { name, bytes, mimeType } = await exportHistory(records, format, isoNow(services.clock));
    await services.shareFile(await storage.stageExport(name, bytes), mimeType);
  };

  return (
    <>
      <Button
        icon="share-social-outline"
        label={label}
        busy={exporting}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <MenuSheet
          title={label}
          onClose={() => setChoosing(false)}
          actions={FORMATS.map(({ format, ...look }) => ({
            ...look,
            onPress: () => void runExport(() => share(format)),
          }))}
        />
      )}
    </>
  );
}

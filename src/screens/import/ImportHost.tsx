import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SourceFile } from '@/base/sourceFile';
import { attempt } from '@/components/dialogs/dialogs';
import { useRuntime } from '@/hooks/useRuntime';

import { BuildSheet } from './BuildSheet';
import { BusySheet } from './BusySheet';
import { DuplicateSheet } from './DuplicateSheet';
import { PasteSheet } from './PasteSheet';
import { ReviewSheet } from './ReviewSheet';
import { useImport } from './useImport';
import { useImportDeps } from './useImportDeps';

/** Shows the running import's sheet over any screen, and takes files from other apps. */
export function ImportHost(): ReactElement | null {
  const { services } = useRuntime();
  const { dialogue } = useImportDeps();
  const { receiveFiles } = useImport();
  const step = useStore(dialogue.store, (state) => state.step);

  const onFiles = useEffectEvent((files: SourceFile[]) => void receiveFiles(files));
  useEffect(
    () =>
      services.onIncomingFiles(
        (files) => onFiles(files),
        (error) => void attempt(() => Promise.reject(error)),
      ),
    [services],
  );

  const onClose = (): void => dialogue.cancel();
  switch (step?.kind) {
    case 'busy':
      return <BusySheet step={step} onClose={onClose} />;
    case 'duplicate':
      return <DuplicateSheet step={step} onClose={onClose} />;
    case 'paste':
      return <PasteSheet step={step} onClose={onClose} />;
    case 'build':
      return <BuildSheet step={step} onClose={onClose} />;
    case 'review':
      return <ReviewSheet step={step} onClose={onClose} />;
    default:
      return null;
  }
}

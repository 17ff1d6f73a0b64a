import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { attempt } from '@/components/dialogs/dialogs';
import { IconButton } from '@/components/IconButton';
import { MenuButton } from '@/components/MenuButton';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';

import { useLogActions } from './useLogActions';

export function ConsoleActions(): ReactElement {
  const nav = useNav();
  const { serialConsole, storage } = useRuntime();
  const { log } = serialConsole;
  const { copy, saveLive } = useLogActions();
  const paused = useStore(log.store, (state) => state.paused);
  const hasOutput = useStore(log.store, (state) => state.hasOutput);
  const showTimes = useStore(storage.settings.store, (settings) => settings.showTimestamps);
  return (
    <>
      <IconButton
        icon={paused ? 'play' : 'pause-outline'}
        label={paused ? 'Resume autoscroll' : 'Pause autoscroll'}
        onPress={() => (paused ? log.follow() : log.pause())}
      />
      <MenuButton
        label="Log options"
        actions={[
          { title: 'Save log', icon: 'save-outline', disabled: !hasOutput, onPress: saveLive },
          {
            title: 'Saved logs',
            icon: 'documents-outline',
            onPress: () => nav.navigate('SavedLogs'),
          },
          {
            title: 'Copy all',
            detail: 'Or tap lines to copy only those',
            icon: 'copy-outline',
            disabled: !hasOutput,
            onPress: () => copy(log.shown(), showTimes),
          },
          {
            title: showTimes ? 'Hide timestamps' : 'Show timestamps',
            icon: 'stopwatch-outline',
            onPress: () => attempt(() => storage.settings.update({ showTimestamps: !showTimes })),
          },
          { title: 'Clear', icon: 'trash-outline', onPress: () => serialConsole.clear() },
        ]}
      />
    </>
  );
}

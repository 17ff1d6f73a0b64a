import { useState, type ReactElement } from 'react';

import { formatSize } from '@/base/format';
import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { StateCard } from '@/components/StateCard';
import { isSecured } from '@/esp/identify';
import type { KnownBoard } from '@/flashing/knownBoards';
import { openTab, useNav } from '@/hooks/useNav';

import { verdictOn } from './boardAreas';
import { BoardMap } from './BoardMap';
import { EraseSheet } from './EraseSheet';
import type { BoardWork } from './useBoardWork';

interface BoardContentsProps {
  board: KnownBoard;
  work: BoardWork;
}

export function BoardContents({ board, work }: BoardContentsProps): ReactElement {
  const nav = useNav();
  const [isAskingToErase, setIsAskingToErase] = useState(false);
  const { chip, layout } = board;
  if (isSecured(chip)) {
    return (
      <StateCard
        tone="warn"
        icon="lock-closed-outline"
        title="This chip is locked"
        text="Secure boot or flash encryption is on, so Bootpin does not read, back up or erase it."
      />
    );
  }
  if (work.outcome.isErased && layout && !layout.hasBootloader) {
    return (
      <>
        <StateCard tone="good" title="Board erased" text="All of its flash reads back as blank." />
        <ActionCard
          emphasis="primary"
          icon="flash-outline"
          label="Flash firmware"
          detail="A merged image or a backup"
          onPress={() => openTab(nav, 'Flash')}
        />
      </>
    );
  }
  return (
    <>
      {layout ? (
        <StateCard {...verdictOn(layout)} />
      ) : (
        <Button icon="refresh" label="Read the board" onPress={work.read} />
      )}
      <ActionCard
        emphasis={layout?.hasBootloader ? 'primary' : 'secondary'}
        icon="download-outline"
        label="Back up the board"
        detail={`All ${chip.flashSizeBytes ? formatSize(chip.flashSizeBytes) : 'of it'}, to the Library`}
        onPress={() => work.backUp(null)}
      />
      {layout && <BoardMap layout={layout} onBackUp={work.backUp} />}
      <Button
        emphasis="danger"
        icon="trash-outline"
        label="Erase board"
        onPress={() => setIsAskingToErase(true)}
      />
      {isAskingToErase && (
        <EraseSheet chip={chip} onErase={work.erase} onClose={() => setIsAskingToErase(false)} />
      )}
    </>
  );
}

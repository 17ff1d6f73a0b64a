import { type ReactElement, useEffect, useRef } from 'react';
import { type ScaledSize, useWindowDimensions, View, VirtualizedList } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import type { Line } from '@/console/line';
import type { LiveLog } from '@/console/liveLog';
import { COLUMN_WIDTH, typeScale } from '@/theme';

import { NO_MATCH_TEXT } from './FilterBar';
import { LogPane } from './LogPane';
import { LogRow } from './LogRow';
import { useDrawnLog } from './useDrawnLog';
import type { LineSelection } from './useLineSelection';

/** Scrolling further than this from the newest line pauses the view. */
const FOLLOW_DISTANCE = 12;
const BLOCK_LINES = 16;
/** Well under what the header, the controls and the tab bar take of the window. */
const BARS_HEIGHT = 128;
const [FONT_SIZE, ROW_HEIGHT] = typeScale.caption;
const CHARACTER_WIDTH = 0.6 * FONT_SIZE;
/** In an inverted list, this puts a short log at the top. */
const FILL_FROM_TOP = { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 4 } as const;

interface LiveOutputProps {
  log: LiveLog;
  showTimes: boolean;
  selection: LineSelection;
  /** Shown until the board has printed something. */
  silentHint: string;
}

/**
 * The list is inverted, so that following the log takes no scrolling. While following, its one item
 * is the newest screenful; the older lines join it once the view is paused.
 */
export function LiveOutput({
  log,
  showTimes,
  selection,
  silentHint,
}: LiveOutputProps): ReactElement {
  const { lines, hasOutput, paused: holdsAll } = useDrawnLog(log);
  const paused = useStore(log.store, (state) => state.paused);
  const list = useRef<VirtualizedList<Line[]>>(null);
  const scrolledAway = useRef(false);
  // A pause made by scrolling or selecting ends with it. One made by the button does not.
  const pausedInPassing = useRef(false);
  const tailLength = linesToFill(lines, useWindowDimensions());
  const olderBlocks = holdsAll ? Math.ceil((lines.length - tailLength) / BLOCK_LINES) : 0;
  const { pick, holds, clear, active: selecting } = selection;

  useEffect(() => {
    if (paused) return;
    pausedInPassing.current = false;
    if (scrolledAway.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    clear();
  }, [paused, clear]);

  useEffect(() => {
    if (!selecting && pausedInPassing.current && !scrolledAway.current) log.follow();
  }, [selecting, log]);

  const pauseInPassing = (): void => {
    if (log.store.getState().paused) return;
    pausedInPassing.current = true;
    log.pause();
  };
  const followScroll = (distance: number): void => {
    const away = distance > FOLLOW_DISTANCE;
    if (away === scrolledAway.current) return;
    scrolledAway.current = away;
    if (away) pauseInPassing();
    else if (pausedInPassing.current && !selecting) log.follow();
  };
  const pickLine = (id: number): void => {
    pauseInPassing();
    pick(id);
  };
  const row = (line: Line): ReactElement => (
    <LogRow
      key={line.id}
      line={line}
      showTime={showTimes}
      selected={holds(line)}
      onPick={pickLine}
    />
  );
  const filterHint = lines.length === 0 ? NO_MATCH_TEXT : null;

  return (
    <LogPane hint={hasOutput ? filterHint : silentHint}>
      <VirtualizedList
        ref={list}
        inverted
        role="list"
        aria-label="Output"
        tabIndex={0}
        data={lines}
        getItemCount={() => 1 + olderBlocks}
        getItem={(_, index) => blockAt(lines, tailLength, index)}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <View>{item.map(row)}</View>}
        contentContainerStyle={FILL_FROM_TOP}
        onScroll={(event) => followScroll(event.nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        // Android's clipping blanks the rows of a flipped list.
        removeClippedSubviews={false}
        windowSize={5}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
      />
      {paused && !selecting && <JumpPill log={log} />}
    </LogPane>
  );
}

function JumpPill({ log }: Pick<LiveOutputProps, 'log'>): ReactElement {
  const newLines = useStore(log.store, (state) => state.linesSincePause);
  return (
    <Touchable
      aria-label="Jump to newest"
      onPress={() => log.follow()}
      className="absolute bottom-0 justify-center self-center active:opacity-70"
    >
      <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-silver px-3">
        <Icon name="arrow-down" tone="inverse" size={14} />
        <Typography variant="tag" tone="inverse">
          Jump to newest{newLines > 0 ? ` (+${newLines})` : ''}
        </Typography>
      </View>
    </Touchable>
  );
}

/** How many of the first `lines` fill the list, with enough over to start a scroll. */
function linesToFill(lines: readonly Line[], { width, height, fontScale }: ScaledSize): number {
  const columns = Math.min(width, COLUMN_WIDTH) / (CHARACTER_WIDTH * fontScale);
  let rowsLeft = (height - BARS_HEIGHT) / (ROW_HEIGHT * fontScale);
  let count = 0;
  while (count < lines.length && rowsLeft > 0) {
    rowsLeft -= Math.max(1, Math.ceil(lines[count].text.length / columns));
    count++;
  }
  return count;
}

/** The list's item at `index`, in reading order. The first is the tail. */
function blockAt(newestFirst: readonly Line[], tailLength: number, index: number): Line[] {
  const end = tailLength + index * BLOCK_LINES;
  return newestFirst.slice(index === 0 ? 0 : end - BLOCK_LINES, end).reverse();
}

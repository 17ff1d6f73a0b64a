import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '@/base/format';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';

export function MoreScreen(): ReactElement {
  const { profiles, history, logs } = useRuntime().storage;
  const nav = useNav();
  const profileCount = useStore(profiles.store, (all) => all.length);
  const recordCount = useStore(history.store, (all) => all.length);
  const logCount = useStore(logs.store, (all) => all.length);
  return (
    <Screen title="More">
      <Section label="Your work">
        <RowGroup>
          <ListRow
            icon="bookmark-outline"
            title="Profiles"
            detail={formatCount(profileCount, 'saved job')}
            onPress={() => nav.navigate('Profiles')}
          />
          <ListRow
            icon="time-outline"
            title="History"
            detail={formatCount(recordCount, 'flash', 'flashes')}
            onPress={() => nav.navigate('History')}
          />
          <ListRow
            icon="reader-outline"
            title="Saved logs"
            detail={formatCount(logCount, 'console log')}
            onPress={() => nav.navigate('SavedLogs')}
          />
        </RowGroup>
      </Section>
      <Section label="Bootpin">
        <RowGroup>
          <ListRow
            icon="bulb-outline"
            title="Tips"
            detail="Buttons, cables and recovery"
            onPress={() => nav.navigate('Tips')}
          />
          <ListRow
            icon="options-outline"
            title="Settings"
            detail="Baud rates and scrollback"
            onPress={() => nav.navigate('Settings')}
          />
          <ListRow
            icon="information-circle-outline"
            title="About"
            detail="Guidance, privacy, licences"
            onPress={() => nav.navigate('About')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

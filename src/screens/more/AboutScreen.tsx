import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Steps } from '@/components/Steps';
import { Typography } from '@/components/Typography';
import { CHIP_FAMILIES } from '@/esp/chips';
import { useNav } from '@/hooks/useNav';
import { TipList } from '@/screens/tips/TipsScreen';

import appConfig from '../../../app.json';

const GUIDANCE = [
  'Plug the board in with a cable that carries data.',
  'On Flash, choose firmware and tap Flash. Keep the cable connected.',
  'Press RESET on the board.',
  'Connect on Devices, then open Console.',
];

export function AboutScreen(): ReactElement {
  const nav = useNav();
  return (
    <Screen title="About">
      <Card className="flex-row items-center gap-4 p-4">
        <Logo size={48} />
        <View className="flex-1">
          <Typography variant="title">Bootpin</Typography>
          <Typography tone="muted">Version {appConfig.expo.version}</Typography>
        </View>
      </Card>
      <Section label="How to flash">
        <Card className="p-4">
          <Steps steps={GUIDANCE} />
        </Card>
        <TipList />
      </Section>
      <Section label="Supported chips">
        <View className="flex-row flex-wrap gap-1.5">
          {CHIP_FAMILIES.map((family) => (
            <Badge key={family} label={family} />
          ))}
        </View>
      </Section>
      <Section label="What stays on this phone">
        <Card className="p-4">
          <Typography tone="soft">
            Everything. Bootpin has no account and no network access. Firmware, backups, history and
            logs leave only when you share them, and go when you uninstall.
          </Typography>
        </Card>
      </Section>
      <Section
        label="Legal"
        note="Bootpin is under the MIT licence. It is not made or endorsed by Espressif."
      >
        <Card>
          <ListRow
            icon="ribbon-outline"
            title="Open-source licences"
            onPress={() => nav.navigate('Licences')}
          />
        </Card>
      </Section>
    </Screen>
  );
}

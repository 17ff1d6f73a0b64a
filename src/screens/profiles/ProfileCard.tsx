import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { toneIcons } from '@/components/StateCard';
import { Typography } from '@/components/Typography';
import { AUTO_BAUD } from '@/flashing/job';
import type { Profile } from '@/storage/schemas';

import type { ProfileStatus } from './profileStatus';

interface ProfileCardProps {
  profile: Profile;
  status: ProfileStatus;
  onApply: () => void;
  onEdit: () => void;
  onExport: () => void;
}

export function ProfileCard({
  profile,
  status,
  onApply,
  onEdit,
  onExport,
}: ProfileCardProps): ReactElement {
  const { name, mode, chipFamily, baud, eraseAll } = profile;
  const { summary, problem } = status;
  const broken = problem?.tone === 'bad';
  return (
    <Card>
      <ListRow title={name} detail={summary ?? undefined}>
        {chipFamily ? <Badge icon="hardware-chip-outline" label={chipFamily} /> : null}
        <Badge label={mode === 'quick' ? 'Quick' : 'Studio'} />
        {baud !== AUTO_BAUD && <Badge label={`${baud} baud`} />}
        {eraseAll && <Badge tone="warn" label="Erase all" />}
      </ListRow>
      {problem && (
        <View className="flex-row gap-2 px-3 pb-3">
          <Icon name={toneIcons[problem.tone]} tone={problem.tone} size={16} />
          <Typography variant="caption" tone={problem.tone} className="flex-1">
            {problem.text}
          </Typography>
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-2 border-t-hairline border-line px-3 py-0.5">
        <Pill icon="create-outline" label="Edit" spokenLabel={`Edit ${name}`} onPress={onEdit} />
        <Pill
          icon="share-social-outline"
          label="Export"
          spokenLabel={`Export ${name}`}
          disabled={broken}
          onPress={onExport}
        />
        <View className="grow items-end">
          <Pill
            icon="flash"
            label="Apply"
            spokenLabel={`Apply ${name}`}
            disabled={summary === null}
            onPress={onApply}
          />
        </View>
      </View>
    </Card>
  );
}

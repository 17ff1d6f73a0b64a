import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';

import licences from '../../../assets/licences.json';

type Credit = (typeof licences.credits)[number];

export function LicencesScreen(): ReactElement {
  const [open, setOpen] = useState<Credit | null>(null);
  return (
    <Screen title="Open-source licences" holdsList>
      <CardList
        items={licences.credits}
        renderItem={(credit) => (
          <Card>
            <ListRow title={credit.id} detail={credit.licence} onPress={() => setOpen(credit)} />
          </Card>
        )}
      />
      {open && (
        <Sheet eyebrow={open.licence} title={open.id} onClose={() => setOpen(null)}>
          <Typography>{open.copyright}</Typography>
          <Typography variant="caption" tone="soft">
            {licences.texts[open.licence as keyof typeof licences.texts]}
          </Typography>
        </Sheet>
      )}
    </Screen>
  );
}

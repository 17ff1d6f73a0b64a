import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { attempt, toast } from '@/components/dialogs/dialogs';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { useRuntime } from '@/hooks/useRuntime';

interface CommandSectionProps {
  command: string;
}

export function CommandSection({ command }: CommandSectionProps): ReactElement {
  const { services, storage } = useRuntime();

  const copy = async (): Promise<void> => {
    await services.copyText(command);
    toast('Command copied');
  };
  const share = async (): Promise<void> => {
    const path = await storage.stageExport(
      'flash-command.txt',
      new TextEncoder().encode(`${command}\n`),
    );
    await services.shareFile(path, 'text/plain');
  };

  return (
    <Section label="Command preview">
      <Card className="p-3">
        <Typography selectable variant="caption" tone="soft">
          {command}
        </Typography>
      </Card>
      <View className="flex-row gap-2">
        <Button className="flex-1" icon="copy-outline" label="Copy" onPress={() => attempt(copy)} />
        <Button
          className="flex-1"
          icon="share-outline"
          label="Share"
          onPress={() => attempt(share)}
        />
      </View>
    </Section>
  );
}

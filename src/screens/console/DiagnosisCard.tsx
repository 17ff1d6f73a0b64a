import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { attempt } from '@/components/dialogs/dialogs';
import type { IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { StateCard } from '@/components/StateCard';
import { TIP_TITLES } from '@/components/TipLink';
import type { Remedy } from '@/console/diagnosis/faults';
import { openTab, useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';

import { useLogActions } from './useLogActions';

interface Offer {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function DiagnosisCard(): ReactElement | null {
  const nav = useNav();
  const { serialConsole } = useRuntime();
  const { saveLive } = useLogActions();
  const diagnosis = useStore(serialConsole.doctor.store);
  if (!diagnosis) return null;

  const offerFor = (remedy: Remedy): Offer => {
    switch (remedy.kind) {
      case 'reset':
        return {
          label: 'Reset now',
          icon: 'refresh',
          onPress: () => attempt(() => serialConsole.resetBoard()),
        };
      case 'flash':
        return { label: 'Open Flash', icon: 'flash-outline', onPress: () => openTab(nav, 'Flash') };
      case 'saveLog':
        return { label: 'Save log', icon: 'save-outline', onPress: saveLive };
      case 'tip':
        return {
          label: `Tip: ${TIP_TITLES[remedy.topic]}`,
          icon: 'bulb-outline',
          onPress: () => nav.navigate('Tip', { topic: remedy.topic }),
        };
      case 'baud':
        return {
          label: `Try ${remedy.baud} baud`,
          icon: 'speedometer-outline',
          onPress: () => attempt(() => serialConsole.setBaud(remedy.baud)),
        };
    }
  };

  return (
    <ScrollView keyboardShouldPersistTaps="handled" className="max-h-[40%] shrink grow-0">
      <View className="px-3 pb-2">
        <StateCard
          tone="warn"
          title={diagnosis.title}
          text={diagnosis.text}
          onDismiss={() => serialConsole.doctor.dismiss()}
        >
          <View className="-my-2 flex-row">
            <Pill {...offerFor(diagnosis.remedy)} />
          </View>
        </StateCard>
      </View>
    </ScrollView>
  );
}

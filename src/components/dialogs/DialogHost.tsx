import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LiveRegion } from '@/components/LiveRegion';
import { Typography } from '@/components/Typography';

import { dialogStore } from './dialogs';
import { QuestionSheet } from './QuestionSheet';

const TOAST_MS = 2500;

/** Shows the oldest open question and the latest toast. Mounted once. */
export function DialogHost(): ReactElement {
  const { questions, toast } = useStore(dialogStore);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dialogStore.setState({ toast: null }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <>
      <LiveRegion
        role="status"
        className="absolute inset-x-4 items-center"
        style={{ top: top + 8, pointerEvents: 'none' }}
      >
        {toast && (
          <View className="max-w-full rounded-lg border border-line-bright bg-field px-4 py-2.5">
            <Typography variant="strong" numberOfLines={2}>
              {toast.text}
            </Typography>
          </View>
        )}
      </LiveRegion>
      {questions.length > 0 && <QuestionSheet key={questions[0].id} question={questions[0]} />}
    </>
  );
}

import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNav } from '@/hooks/useNav';
import { colors } from '@/theme';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

export const COLUMN = 'w-full max-w-column self-center';

interface ScreenProps {
  title: string;
  children: ReactNode;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls itself, as a list does, and gets no padding. */
  holdsList?: boolean;
  /** When this changes there is news at the top, so the content scrolls there. */
  scrollToTopOn?: unknown;
}

export function Screen({
  title,
  children,
  actions,
  footer,
  holdsList,
  scrollToTopOn,
}: ScreenProps): ReactElement {
  const nav = useNav();
  const { key } = useRoute();
  const isTabRoot = useNavigationState((state) => state.routes[0].key === key);
  const { top, right } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [scrollToTopOn]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{
        flex: 1,
        backgroundColor: colors.ground,
        paddingTop: top,
        paddingRight: right,
      }}
    >
      <View
        className={`${COLUMN} min-h-14 flex-row items-center pr-1 ${isTabRoot ? 'pl-4' : 'pl-1'}`}
      >
        {!isTabRoot && <IconButton icon="arrow-back" label="Back" onPress={nav.goBack} />}
        <Typography
          role="heading"
          variant={isTabRoot ? 'title' : 'heading'}
          numberOfLines={1}
          className="flex-1"
        >
          {title}
        </Typography>
        {actions}
      </View>
      {holdsList ? (
        <View className={`${COLUMN} flex-1`}>{children}</View>
      ) : (
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className={`${COLUMN} grow gap-5 px-4 pb-6 pt-1`}>{children}</View>
        </ScrollView>
      )}
      {footer ? <View className={`${COLUMN} gap-2 px-4 py-2`}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

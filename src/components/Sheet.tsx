import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

const MARGIN = 12;

export interface SheetProps {
  title: string;
  eyebrow?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Actions that stay in view under the scrolling content. */
  footer?: ReactNode;
  /** The content is a list that scrolls itself: the sheet takes the full height. */
  holdsList?: boolean;
}

/** A floating modal sheet. Render it while it should show. */
export function Sheet({
  title,
  eyebrow,
  onClose,
  children,
  footer,
  holdsList,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className="flex-1 items-center justify-end"
            style={{
              paddingTop: insets.top + MARGIN,
              paddingBottom: insets.bottom + MARGIN,
              paddingHorizontal: Math.max(insets.left, insets.right) + MARGIN,
            }}
          >
            <View
              className={`z-10 w-full max-w-column shrink rounded-xl border border-line-strong bg-sheet pb-4 pt-2 ${holdsList ? 'flex-1' : ''}`}
            >
              <View className="h-1 w-10 self-center rounded-full bg-line-bright" />
              <View className="flex-row items-center gap-2 py-2 pl-4 pr-1">
                <View className="flex-1 gap-0.5">
                  {eyebrow ? (
                    <Typography variant="eyebrow" tone="muted" numberOfLines={1}>
                      {eyebrow}
                    </Typography>
                  ) : null}
                  <Typography role="heading" variant="heading" numberOfLines={3}>
                    {title}
                  </Typography>
                </View>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              {holdsList ? (
                children
              ) : (
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  className="shrink grow-0"
                >
                  <View className="gap-2 px-4">{children}</View>
                </ScrollView>
              )}
              {footer ? <View className="gap-2 px-4 pt-4">{footer}</View> : null}
            </View>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

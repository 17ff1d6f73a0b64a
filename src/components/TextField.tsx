import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { LiveRegion } from './LiveRegion';
import { textStyles, Typography } from './Typography';

/** Android shows no keyboard for a field that takes focus before its sheet's window has. */
const FOCUS_DELAY_MS = 150;

/** Shared by all fields, so that one tapped during the delay keeps the focus. */
let pendingFocus: ReturnType<typeof setTimeout> | undefined;

interface InputBoxProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
}

/** The bare input. It never corrects or capitalises unless asked to. */
export function InputBox({
  label,
  error,
  icon,
  trailing,
  autoFocus,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const box = useRef<TextInput>(null);

  useEffect(() => {
    if (!autoFocus) return;
    pendingFocus = setTimeout(() => box.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(pendingFocus);
  }, [autoFocus]);

  const restingBorder = focused ? 'border-silver' : 'border-line';
  return (
    <View
      className={`flex-row items-center rounded-md border bg-field pl-3 ${error ? 'border-bad' : restingBorder}`}
    >
      {icon && <Icon name={icon} tone="muted" size={18} />}
      <TextInput
        ref={box}
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        disableFullscreenUI
        placeholderTextColor={colors.ink.muted}
        cursorColor={colors.silver.DEFAULT}
        selectionColor={colors.line.bright}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        {...input}
        onFocus={(event) => {
          clearTimeout(pendingFocus);
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={`min-w-0 flex-1 py-3 pr-3 text-ink web:outline-none ${icon ? 'pl-2' : 'pl-0'} ${input.multiline ? 'max-h-56 min-h-28' : 'min-h-12'}`}
        style={textStyles.body}
      />
      {trailing}
    </View>
  );
}

interface TextFieldProps extends InputBoxProps {
  hint?: string;
}

/** An input with its label above and its error or hint below. */
export function TextField({ hint, ...box }: TextFieldProps): ReactElement {
  const message = box.error || hint;
  return (
    <View className="gap-1.5">
      <Typography aria-hidden variant="caption" tone="muted" className="px-1">
        {box.label}
      </Typography>
      <InputBox {...box} />
      {message ? (
        <LiveRegion>
          <Typography variant="caption" tone={box.error ? 'bad' : 'muted'} className="px-1">
            {message}
          </Typography>
        </LiveRegion>
      ) : null}
    </View>
  );
}

export function SearchField(
  props: Pick<InputBoxProps, 'label' | 'value' | 'onChangeText'>,
): ReactElement {
  return (
    <InputBox
      {...props}
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}

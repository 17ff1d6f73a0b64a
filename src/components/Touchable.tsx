import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  children: ReactNode;
  onPress: () => void;
}

/** The base of every control: a role, a 48 dp target and a dimmed disabled state. */
export function Touchable({
  className = '',
  disabled,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 ${disabled ? 'opacity-50' : ''} ${className}`}
    />
  );
}

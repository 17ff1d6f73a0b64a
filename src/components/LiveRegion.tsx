import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Screen readers announce what changes inside it. Android would flatten a plain View away. */
export function LiveRegion(props: ViewProps): ReactElement {
  return <View aria-live="polite" collapsable={false} {...props} />;
}

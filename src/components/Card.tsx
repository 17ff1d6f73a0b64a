import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className = '' }: CardProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-md border-hairline border-line bg-card ${className}`}>
      {children}
    </View>
  );
}

/** A card of rows with a hairline between each two. */
export function RowGroup({ children }: Pick<CardProps, 'children'>): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t-hairline border-line' : ''}>
            {row}
          </View>
        ))}
    </Card>
  );
}

import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';

/** One card of `bare` rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} className={index > 0 ? 'border-t border-border' : ''}>
          {row}
        </View>
      ))}
    </Card>
  );
}

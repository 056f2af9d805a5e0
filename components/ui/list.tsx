import type { ReactElement, Ref } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { cx } from './cx';
import { COLUMN } from './theme';

export interface ListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  /** The classes of the column that holds the rows. */
  column?: string;
}

const Gap = (): ReactElement => <View className="h-2" />;

/** A virtualised list with the screen's gutters. Its screen takes `scroll={false}`. */
export function List<Item>({ column = COLUMN, ...props }: ListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      ItemSeparatorComponent={Gap}
      contentContainerClassName={cx(column, 'grow pb-6')}
      {...props}
    />
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'bare' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so its target is as large as its label. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={cx(
            'h-7 w-12 justify-center rounded-full px-0.5',
            value ? 'items-end bg-primary' : 'items-start bg-field',
          )}
        >
          <View className="h-6 w-6 rounded-full bg-white" />
        </View>
      }
    />
  );
}

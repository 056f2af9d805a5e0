import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './theme';

export interface StatusChipProps {
  label: string;
  icon: IconName;
  tone: Tone;
  className?: string;
}

export function StatusChip({ label, icon, tone, className }: StatusChipProps): ReactElement {
  return (
    <View
      className={cx(
        'max-w-full flex-row items-center gap-1 rounded-chip px-2 py-1',
        TONES[tone].tint,
        className,
      )}
    >
      <Icon name={icon} size={13} tone={tone} />
      <Text variant="meta" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

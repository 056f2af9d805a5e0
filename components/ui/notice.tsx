import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES } from './theme';
import { Touchable } from './touchable';

const ICONS = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle-outline',
  error: 'alert-circle',
} satisfies Record<string, IconName>;

interface NoticeProps {
  title: string;
  detail?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  /** Makes the whole banner a button, which ends in `actionLabel` or a chevron. */
  onPress?: () => void;
  actionLabel?: string;
  className?: string;
}

export function Notice({
  title,
  detail,
  tone = 'primary',
  icon = ICONS[tone],
  onPress,
  actionLabel,
  className,
}: NoticeProps): ReactElement {
  const look = cx(
    'min-h-11 flex-row items-center gap-2.5 rounded-control px-3 py-2.5',
    TONES[tone].tint,
    className,
  );
  const content = (
    <>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <Icon name={icon} size={18} tone={tone} />
        <View className="shrink grow basis-[6.25rem] flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <View className="shrink grow basis-[9rem]">
            <Text variant="label" tone={tone}>
              {title}
            </Text>
            {detail ? (
              <Text variant="label" weight="normal" tone={tone}>
                {detail}
              </Text>
            ) : null}
          </View>
          {actionLabel ? (
            <Text variant="label" weight="bold" tone={tone}>
              {actionLabel}
            </Text>
          ) : null}
        </View>
      </View>
      {onPress && !actionLabel && <Icon name="chevron-forward" size={16} tone={tone} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={look}>
      {content}
    </Touchable>
  ) : (
    <View accessible role={tone === 'error' ? 'alert' : undefined} className={look}>
      {content}
    </View>
  );
}

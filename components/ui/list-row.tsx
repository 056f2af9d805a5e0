import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { cx } from './cx';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import type { Tone } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled'
> {
  title: string;
  /** For the one place where a long name must be read whole. */
  wholeTitle?: boolean;
  subtitle?: string;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** Drops below the title when there is no room. A control here needs a row without `onPress`. */
  trailing?: ReactNode;
  /** Shown by default on a row that opens something and has nothing trailing. */
  chevron?: boolean;
  /** Without a card of its own, for a RowGroup or a sheet. */
  bare?: boolean;
  onPress?: () => void;
  className?: string;
  /** Under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  wholeTitle,
  subtitle,
  tone,
  icon,
  leading,
  trailing,
  onPress,
  chevron = Boolean(onPress) && !trailing,
  bare,
  className,
  children,
  ...pressable
}: ListRowProps): ReactElement {
  const look = cx(
    'min-h-12 flex-row items-center gap-2.5 p-3',
    !bare && 'rounded-card border border-border bg-card',
    pressable.disabled && 'opacity-50',
    className,
  );
  const content = (
    <>
      {/* With large text the picture moves above the words, which then have the row's width. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        {icon && <Icon name={icon} tone={tone} />}
        {leading}
        <View className="shrink grow basis-[7rem] flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="max-w-full shrink grow basis-[6rem] gap-0.5 web:min-w-[auto]">
            <Text variant="row" tone={tone} numberOfLines={wholeTitle ? undefined : 2}>
              {title}
            </Text>
            {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
            {children}
          </View>
          {trailing ? <View className="ml-auto max-w-full items-end gap-1">{trailing}</View> : null}
        </View>
      </View>
      {chevron && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={look} {...pressable}>
      {content}
    </Touchable>
  ) : (
    <View className={look}>{content}</View>
  );
}

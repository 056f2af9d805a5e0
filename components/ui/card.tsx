import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cx } from './cx';
import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** Without padding, for rows that reach the edges. */
  flush?: boolean;
}

export function Card({ onPress, flush, className, ...props }: CardProps): ReactElement {
  const look = cx('rounded-card border border-border bg-card', flush ? 'overflow-hidden' : 'p-3', className);
  return onPress ? (
    <Touchable onPress={() => onPress()} className={look} {...props} />
  ) : (
    <View className={look} {...props} />
  );
}

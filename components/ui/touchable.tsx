import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { cx } from './cx';

/** The base of everything that can be tapped: a role, and a fade while pressed. */
export function Touchable({ className, ...props }: PressableProps): ReactElement {
  return <Pressable role="button" className={cx('active:opacity-80', className)} {...props} />;
}

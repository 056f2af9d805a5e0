import type { KeyboardEvent, ReactElement, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';
import { cx } from './cx';

/** In a browser, Space presses only real buttons, and should also press a checkbox, switch, radio or tab. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** The base of everything that can be tapped: a role, and a fade while pressed. */
export function Touchable({
  role = 'button',
  className,
  ...props
}: PressableProps & { ref?: Ref<View> }): ReactElement {
  const keys = Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace };
  return <Pressable role={role} className={cx('active:opacity-80', className)} {...keys} {...props} />;
}

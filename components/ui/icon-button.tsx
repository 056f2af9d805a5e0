import type { ReactElement } from 'react';
import { CountBadge } from './count-badge';
import { cx } from './cx';
import { Icon, type IconName } from './icon';
import type { Tone } from './theme';
import { Touchable } from './touchable';

const VARIANTS = { outline: 'border border-border bg-card', filled: 'bg-primary', plain: '' };

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  count?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  tone = variant === 'filled' ? 'onPrimary' : 'primary',
  count = 0,
  disabled,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={cx(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANTS[variant],
        disabled && 'opacity-50',
        className,
      )}
    >
      <Icon name={icon} size={variant === 'outline' ? 20 : 22} tone={tone} />
      <CountBadge count={count} />
    </Touchable>
  );
}

import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { cx } from './cx';
import { TONES, type Tone } from './theme';

const WEIGHTS = {
  normal: 'font-normal',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

type Weight = keyof typeof WEIGHTS;

const VARIANTS = {
  title: ['text-2xl', 'bold'],
  heading: ['text-lg', 'bold'],
  row: ['text-row', 'semibold'],
  body: ['text-base', 'normal'],
  label: ['text-sm', 'semibold'],
  meta: ['text-xs', 'normal'],
  figure: ['text-xl', 'extrabold'],
  hero: ['text-3xl', 'extrabold'],
} satisfies Record<string, [string, Weight]>;

/** Large type stops near 32 points, where an amount or a long word still fits a narrow phone. */
const MAX_GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = {
  title: 1.35,
  heading: 1.75,
  figure: 1.6,
  hero: 1.25,
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Size, colour and weight are props; `className` is for layout. */
  tone?: Tone;
  weight?: Weight;
  /** Digits of one width, so that amounts line up. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = variant === 'meta' ? 'muted' : 'default',
  weight = VARIANTS[variant][1],
  tabular = variant === 'figure' || variant === 'hero',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant] ?? 2}
      className={cx(VARIANTS[variant][0], WEIGHTS[weight], TONES[tone].text, className)}
      style={tabular ? [TABULAR, style] : style}
      {...props}
    />
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/text';
import { TONES, type Tone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { formatMoneyShort } from '@shared/domain/money';

interface TotalTileProps {
  label: string;
  cents: number;
  detail?: string;
  tone: Tone;
  /** A smaller figure, so that long amounts still sit side by side. */
  compact?: boolean;
  onPress?: () => void;
}

/** Tiles share a wrapping row: one whose amount does not fit takes a line of its own, and is never cut. */
export function TotalTile({ label, cents, detail, tone, compact, onPress }: TotalTileProps): ReactElement {
  const look = cx('min-w-[25%] grow gap-0.5 rounded-card p-2.5', TONES[tone].tint);
  const content = (
    <>
      <Text variant="meta" weight="bold" tone={tone} className="uppercase">
        {label}
      </Text>
      <Text
        variant={compact ? 'row' : 'figure'}
        weight="extrabold"
        tone={tone}
        tabular
        className="tracking-[-0.4px]"
      >
        {formatMoneyShort(cents)}
      </Text>
      {detail ? (
        <Text variant="meta" tone={tone}>
          {detail}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={look}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={look}>
      {content}
    </View>
  );
}

import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Icon } from './icon';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.match(/[A-Za-zÀ-ÖØ-öø-ÿ0-9]+/g) ?? [];
  return (first.charAt(0) + (rest.pop() ?? '').charAt(0)).toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactElement {
  const initials = initialsOf(name);
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-control bg-primary-tint">
      {initials ? (
        <Text allowFontScaling={false} className="font-bold text-[14px] text-primary-text">
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" />
      )}
    </View>
  );
}

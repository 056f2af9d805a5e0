import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRoomForIcons } from '@/components/billing/use-room-for-icons';
import { Button, type ButtonProps } from '@/components/ui/button';

/** A footer's main action with a lesser one beside it. They stack when large text leaves no room. */
export function DecisionBar({ other, main }: { other: ButtonProps; main: ButtonProps }): ReactElement {
  const withIcons = useRoomForIcons();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button className="grow" {...other} />
      <Button className="shrink grow-[3] basis-[10rem]" {...main} icon={withIcons ? main.icon : undefined} />
    </View>
  );
}

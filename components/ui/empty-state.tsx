import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, action, children }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-[360px] grow items-center justify-center gap-2 self-center py-10">
      <View className="mb-1 opacity-40">
        <Icon name={icon} size={48} />
      </View>
      <Text variant="row" className="text-center">
        {title}
      </Text>
      {detail ? (
        <Text tone="muted" className="text-center">
          {detail}
        </Text>
      ) : null}
      {action && <Button className="mt-3 min-w-48" {...action} />}
      {children}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { COLUMN, FORM_COLUMN } from '@/components/ui/theme';
import { goBack, type Href } from '@/lib/navigation';
import { Screen, type ScreenProps } from './screen';

export interface StackScreenProps extends ScreenProps {
  actions?: ReactNode;
  /** Where back leads when the screen was opened by a link or a reload. */
  backTo?: Href;
  /** A form's narrower column, closed by a cross. */
  modal?: boolean;
}

export function StackScreen({ title, actions, backTo, modal, ...screen }: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      {...screen}
      title={title}
      needsConnection={modal}
      column={modal ? FORM_COLUMN : COLUMN}
      header={
        <View className="flex-row flex-wrap items-center gap-x-1 pb-2 pt-3">
          <IconButton
            icon={modal ? 'close' : 'chevron-back'}
            variant="plain"
            label={t(modal ? 'common.close' : 'common.back')}
            onPress={() => goBack(backTo)}
            className="-ml-3"
          />
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            className="min-w-0 shrink grow basis-[6.5rem]"
          >
            {title}
          </Text>
          {actions ? <View className="ml-auto flex-row items-center gap-2">{actions}</View> : null}
        </View>
      }
    />
  );
}

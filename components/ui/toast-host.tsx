import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastMessage } from '@/lib/toast';
import { cx } from './cx';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { FORM_COLUMN } from './theme';
import { Touchable } from './touchable';

// Clear of the tab bar and of a screen's footer.
const BOTTOM_CLEARANCE = 88;

function Toast({
  message: { message, description, type, onUndo, onOpen },
}: {
  message: ToastMessage;
}): ReactElement {
  const { t } = useTranslation();
  const failed = type === 'danger';
  const action = onUndo ?? onOpen;
  const actionLabel = t(onUndo ? 'common.undo' : 'messages.open');
  return (
    <View className={FORM_COLUMN}>
      <View
        role="alert"
        className={cx(
          'min-h-12 flex-row items-center gap-2.5 rounded-control pl-3.5 pr-1',
          failed ? 'bg-error-text' : 'bg-ink',
        )}
      >
        <Icon
          name={failed ? 'alert-circle' : type === 'info' ? 'notifications' : 'checkmark-circle'}
          tone="onPrimary"
        />
        <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2.5">
          <View className="shrink grow basis-[7rem] py-3">
            <Text weight="semibold" tone="onPrimary" numberOfLines={description ? 1 : undefined}>
              {message}
            </Text>
            {description ? (
              <Text variant="label" weight="normal" tone="onPrimary" numberOfLines={3}>
                {description}
              </Text>
            ) : null}
          </View>
          {action && (
            <Touchable
              aria-label={actionLabel}
              className="min-h-11 min-w-11 items-center justify-center px-1"
              onPress={() => {
                hideMessage();
                action();
              }}
            >
              <Text weight="bold" tone="onPrimary" className="underline">
                {actionLabel}
              </Text>
            </Touchable>
          )}
        </View>
        <IconButton
          icon="close"
          variant="plain"
          tone="onPrimary"
          label={t('common.close')}
          className="-ml-2.5"
          onPress={hideMessage}
        />
      </View>
    </View>
  );
}

function PlacedToast({ message }: { message: ToastMessage }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ marginTop: message.position === 'top' ? top + 8 : 0 }}>
      <Toast message={message} />
    </View>
  );
}

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashMessage
      position={{ bottom: bottom + BOTTOM_CLEARANCE, left: 0, right: 0 }}
      // The library animates only with the native driver, which browsers lack.
      animated={Platform.OS !== 'web'}
      MessageComponent={PlacedToast}
    />
  );
}

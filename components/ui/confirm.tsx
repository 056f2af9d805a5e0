import { Alert } from 'react-native';
import { t } from '@shared/i18n';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive,
}: Question): Promise<boolean> {
  return new Promise((answer) =>
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    ),
  );
}

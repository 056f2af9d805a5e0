import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import type { ShownCharge } from '@/hooks/use-charge';
import { useToday } from '@/hooks/use-today';
import { shareText } from '@/lib/device/share-text';
import { chargeMessage, whatsAppLink } from '@/lib/push/charge-message';
import { toast } from '@/lib/toast';

/** A ready message about a charge, for WhatsApp or any other app. */
export function ShareCharge({ charge }: { charge: ShownCharge }): ReactElement {
  const { t } = useTranslation();
  const text = chargeMessage(charge, useToday());
  const fail = (): void => toast.error(t('messages.share.failed'));

  async function share(): Promise<void> {
    const outcome = await shareText(text);
    if (outcome === 'copied') toast.success(t('messages.share.copied'));
    if (outcome === 'failed') fail();
  }

  return (
    <View className="flex-row items-center gap-2">
      <Button
        small
        variant="tinted"
        icon="logo-whatsapp"
        className="flex-1"
        label={t('messages.share.whatsApp')}
        onPress={() => Linking.openURL(whatsAppLink(charge.clientPhone, text)).catch(fail)}
      />
      <IconButton
        icon="share-outline"
        label={t('messages.share.other')}
        onPress={() => share().catch(fail)}
      />
    </View>
  );
}

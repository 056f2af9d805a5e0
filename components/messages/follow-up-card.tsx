import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { StatusChip } from '@/components/ui/status-chip';
import { useChargeMessage, type FollowUp } from '@/hooks/use-reminders';
import { useToday } from '@/hooks/use-today';
import { router } from '@/lib/navigation';
import { whatsAppLink } from '@/lib/push/charge-message';
import { toast } from '@/lib/toast';
import { formatDayNear } from '@shared/domain/date-format';
import { formatMoney } from '@shared/domain/money';

const ICONS: Record<FollowUp['reason'], IconName> = {
  noApp: 'phone-portrait-outline',
  undelivered: 'notifications-off-outline',
  usedUp: 'alarm-outline',
};

export function FollowUpCard({
  item: { id, client, reason, balanceCents, dueDate },
}: {
  item: FollowUp;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const messageAbout = useChargeMessage();
  const write = (): Promise<unknown> =>
    messageAbout(id)
      .then((text) => Linking.openURL(whatsAppLink(client.phone, text)))
      .catch((error: Error) => toast.error(error.message));

  return (
    <Card flush>
      <ListRow
        bare
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={t('messages.followUp.subtitle', {
          amount: formatMoney(balanceCents),
          due: formatDayNear(dueDate, today),
        })}
        onPress={() => router.push(`/charge/${id}`)}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-3 pb-3">
        <StatusChip label={t(`messages.followUp.reason.${reason}`)} icon={ICONS[reason]} tone="warning" />
        <Button
          small
          variant="tinted"
          icon="logo-whatsapp"
          label={t('messages.share.whatsAppShort')}
          aria-label={t('messages.share.whatsAppTo', { name: client.name })}
          onPress={write}
        />
      </View>
    </Card>
  );
}

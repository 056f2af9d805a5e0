import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { monthAndDue } from '@/components/billing/charge-titles';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { useChargeMessage, type FollowUp } from '@/hooks/use-reminders';
import { useToday } from '@/hooks/use-today';
import { router } from '@/lib/navigation';
import { whatsAppLink } from '@/lib/push/charge-message';
import { toast } from '@/lib/toast';
import { formatMoney } from '@shared/domain/money';

const ICONS: Record<FollowUp['reason'], IconName> = {
  noApp: 'phone-portrait-outline',
  undelivered: 'notifications-off-outline',
  usedUp: 'alarm-outline',
};

interface FollowUpCardProps {
  item: FollowUp;
  /** Its message was opened during this visit. Whether it was then sent, the app cannot know. */
  opened: boolean;
  onOpened: () => void;
}

export function FollowUpCard({ item, opened, onOpened }: FollowUpCardProps): ReactElement {
  const { id, client, reason } = item;
  const { t } = useTranslation();
  const today = useToday();
  const messageAbout = useChargeMessage();
  const write = (): Promise<unknown> =>
    messageAbout(id)
      .then((text) => Linking.openURL(whatsAppLink(client.phone, text)))
      .then(onOpened)
      .catch((error: Error) => toast.error(error.message));

  return (
    <Card flush>
      <ListRow
        bare
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={monthAndDue(item, today)}
        trailing={
          <Text variant="row" tabular>
            {formatMoney(item.balanceCents)}
          </Text>
        }
        onPress={() => router.push(`/charge/${id}`)}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-3 pb-3">
        {opened ? (
          <StatusChip label={t('messages.followUp.opened')} icon="checkmark" tone="success" />
        ) : (
          <StatusChip label={t(`messages.followUp.reason.${reason}`)} icon={ICONS[reason]} tone="warning" />
        )}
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

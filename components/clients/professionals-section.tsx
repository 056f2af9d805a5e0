import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { attempt } from '@/components/ui/attempt';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { useProfessionals, type Professional } from '@/hooks/use-professionals';
import { formatPhone } from '@shared/domain/phone';

export function ProfessionalsSection(): ReactElement | null {
  const { t } = useTranslation();
  const { professionals, disown } = useProfessionals();
  const notMe = t('clients.professionals.notMe');

  async function disownAfterAsking({ clientId, clientName, businessName }: Professional): Promise<void> {
    const question = {
      title: t('clients.professionals.notMeTitle', { name: clientName }),
      message: t('clients.professionals.notMeBody', { business: businessName }),
    };
    if (await confirm({ ...question, confirmLabel: notMe, destructive: true }))
      await attempt(() => disown(clientId));
  }

  if (professionals.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionLabel>{t('clients.professionals.title')}</SectionLabel>
      {professionals.map((each) => (
        <ListRow
          key={each.clientId}
          title={each.businessName}
          subtitle={`${each.professionalName}\n${formatPhone(each.professionalPhone)}\n${t('clients.professionals.knownAs', { name: each.clientName })}`}
        >
          <Button
            small
            className="-mb-2 -ml-[13px] self-start"
            variant="ghostDanger"
            label={notMe}
            aria-label={`${notMe}: ${each.clientName}, ${each.businessName}`}
            onPress={() => disownAfterAsking(each)}
          />
        </ListRow>
      ))}
    </View>
  );
}

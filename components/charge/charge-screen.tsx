import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountLine } from '@/components/billing/amount-line';
import { ChargeReminders } from '@/components/messages/charge-reminders';
import { studentOf } from '@/components/billing/charge-titles';
import { StackScreen } from '@/components/shell/stack-screen';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { useCharge, type ShownCharge } from '@/hooks/use-charge';
import { router } from '@/lib/navigation';
import { monthName } from '@shared/domain/date-format';
import { ChargeHistory } from './charge-history';
import { ChargePayments } from './charge-payments';
import { ChargeReceipts } from './charge-receipts';
import { ChargeSummary } from './charge-summary';
import { useChargeActions } from './use-charge-actions';

function ChargePage({ charge }: { charge: ShownCharge }): ReactElement {
  const { t } = useTranslation();
  const { menu, footer, sheets } = useChargeActions(charge);
  const isPro = charge.side === 'pro';
  return (
    <StackScreen
      title={t('chargePage.titleOf', { month: monthName(charge.month) })}
      backTo={isPro ? '/billing' : '/owed'}
      actions={menu}
      footer={footer}
    >
      <ChargeSummary charge={charge} />
      <SectionLabel>{t('chargePage.lines')}</SectionLabel>
      <RowGroup>
        {charge.lines.map((line) => (
          <AmountLine key={line.id} label={line.description} cents={line.amountCents} />
        ))}
        {charge.lines.length > 1 && (
          <AmountLine strong label={t('chargePage.total')} cents={charge.amountCents} />
        )}
      </RowGroup>
      <ChargePayments charge={charge} />
      <ChargeReceipts charge={charge} />
      {isPro && <ChargeReminders charge={charge} />}
      <ChargeHistory charge={charge} />
      <RowGroup>
        <ListRow
          bare
          icon="list-outline"
          title={t('chargePage.statement', { name: studentOf(charge) })}
          onPress={() => router.push(`/statement/${charge.clientId}`)}
        />
        {isPro && charge.client.name !== '' && (
          <ListRow
            bare
            icon="person-outline"
            title={t('chargePage.openClient')}
            onPress={() => router.push(`/client/${charge.clientId}`)}
          />
        )}
      </RowGroup>
      {sheets}
    </StackScreen>
  );
}

/** One charge, for its professional or its client. */
export function ChargeScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useCharge(id);
  if (query.data) return <ChargePage charge={query.data} />;
  return (
    <StackScreen title={t('chargePage.title')}>
      <QueryState query={query} />
    </StackScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChargeChip } from '@/components/billing/charge-chip';
import { ListRow } from '@/components/ui/list-row';
import { PagedSection } from '@/components/ui/paged-section';
import { useClientCharges } from '@/hooks/use-clients';
import { router } from '@/lib/navigation';
import { capitalize, formatMonth } from '@shared/domain/date-format';
import { formatMoney } from '@shared/domain/money';

export function ClientCharges({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useClientCharges(clientId);
  const charges = query.data?.items ?? [];
  const balanceCents = query.data?.totals.balanceCents ?? 0;
  return (
    <>
      <PagedSection
        title={t('clients.page.charges')}
        query={query}
        empty={t('clients.page.noCharges')}
        add={{
          label: t('clients.page.newCharge'),
          onPress: () => router.push({ pathname: '/new-charge', params: { clientId } }),
        }}
      >
        {charges.map((charge) => (
          <ListRow
            key={charge.id}
            title={capitalize(formatMonth(charge.month))}
            subtitle={formatMoney(charge.amountCents)}
            trailing={<ChargeChip charge={charge} />}
            onPress={() => router.push(`/charge/${charge.id}`)}
          />
        ))}
      </PagedSection>
      {charges.length > 0 && (
        <ListRow
          icon="document-text-outline"
          title={t('clients.page.statement')}
          subtitle={
            balanceCents > 0 ? t('clients.page.balance', { amount: formatMoney(balanceCents) }) : undefined
          }
          onPress={() => router.push(`/statement/${clientId}`)}
        />
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/shell/stack-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { useCharge, type ShownCharge } from '@/hooks/use-charge';
import { chargeRefusal } from '@shared/domain/charge-state';
import { ChargeForm } from './charge-form';

/** Holds the charge as it was opened, so that a change from elsewhere never replaces what is typed. */
export function EditChargeScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useCharge(id);
  const latest = query.data;
  const [opened, setOpened] = useState<ShownCharge>();
  if (latest && !opened) setOpened(latest);
  const refusal = opened && chargeRefusal(opened, 'edit');

  if (opened && !refusal) {
    const changed = latest !== undefined && latest.version !== opened.version;
    return (
      <ChargeForm
        key={opened.version}
        charge={opened}
        onReload={changed ? () => setOpened(latest) : undefined}
      />
    );
  }
  return (
    <StackScreen modal title={t('chargePage.edit.title')} backTo={`/charge/${id}`}>
      <QueryState query={query}>
        {() =>
          refusal && (
            <EmptyState
              icon="lock-closed-outline"
              title={t('chargePage.edit.closed')}
              detail={t(`charges.refusal.${refusal}`)}
            />
          )
        }
      </QueryState>
    </StackScreen>
  );
}

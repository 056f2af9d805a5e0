import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/shell/stack-screen';
import { attempt } from '@/components/ui/attempt';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-session';
import { useHoldings } from '@/hooks/use-settings';
import { useDeleteAccount } from '@/hooks/use-sign-in';
import { toast } from '@/lib/toast';
import { formatMoney } from '@shared/domain/money';
import { formatPhone } from '@shared/domain/phone';
import { ExportRow } from './export-row';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useMe();
  const holdings = useHoldings();
  const deletion = useDeleteAccount();
  const label = t('account.remove.submit');

  async function deleteAfterAsking(): Promise<void> {
    const title = t('account.remove.question', { phone: formatPhone(user.phone) });
    if (
      !(await confirm({
        title,
        message: t('account.remove.warning'),
        confirmLabel: label,
        destructive: true,
      }))
    )
      return;
    await deletion.mutateAsync();
    toast.success(t('account.remove.done'));
  }

  return (
    <StackScreen
      title={t('account.remove.title')}
      footer={
        holdings.data !== undefined && (
          <Button
            variant="danger"
            label={label}
            loading={deletion.isPending}
            onPress={() => attempt(deleteAfterAsking)}
          />
        )
      }
    >
      <QueryState query={holdings}>
        {(business) => (
          <>
            <Notice tone="error" title={t('account.remove.warning')} />
            {business && <Text>{t('account.remove.business', { ...business })}</Text>}
            {business && business.balanceCents > 0 && (
              <Text weight="semibold">
                {t('account.remove.balance', { amount: formatMoney(business.balanceCents) })}
              </Text>
            )}
            <Text>{t('account.remove.asClient')}</Text>
            <Text>{t('account.remove.exportFirst')}</Text>
            <ExportRow />
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '@/components/ui/attempt';
import { ListRow } from '@/components/ui/list-row';
import { useDataExport } from '@/hooks/use-settings';

export function ExportRow({ bare }: { bare?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useDataExport();
  return (
    <ListRow
      bare={bare}
      icon="download-outline"
      title={t('account.export.title')}
      subtitle={t(isPending ? 'common.loading' : 'account.export.hint')}
      chevron={false}
      disabled={isPending}
      onPress={() => attempt(mutateAsync)}
    />
  );
}

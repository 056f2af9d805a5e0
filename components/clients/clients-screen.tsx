import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/shell/tab-screen';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useClientList, type ListedClient } from '@/hooks/use-clients';
import { router } from '@/lib/navigation';
import { formatMoneyShort } from '@shared/domain/money';
import { formatPhone } from '@shared/domain/phone';
import { ArchiveFilter } from './archive-filter';

const add = (): void => router.push('/client-form');
const importContacts = (): void => router.push('/import-contacts');

function ClientRow({ id, name, phone, linkedUserId, balanceCents }: ListedClient): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={linkedUserId ? formatPhone(phone) : `${formatPhone(phone)} · ${t('clients.list.noApp')}`}
      trailing={
        balanceCents > 0 && (
          <Text tabular variant="label" tone="error">
            {t('clients.list.owes', { amount: formatMoneyShort(balanceCents) })}
          </Text>
        )
      }
      onPress={() => router.push(`/client/${id}`)}
    />
  );
}

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const query = useClientList({ search, archived });
  const counts = query.data?.counts;
  const hasArchived = archived || (counts?.archived ?? 0) > 0;
  const hasNobody = !search && !hasArchived && !query.isPlaceholderData && query.data?.items.length === 0;

  return (
    <TabScreen
      scroll={false}
      title={t('common.tabs.clients')}
      actions={
        <>
          <IconButton icon="download-outline" label={t('clients.import.title')} onPress={importContacts} />
          <IconButton icon="add" variant="filled" label={t('clients.list.add')} onPress={add} />
        </>
      }
    >
      <PagedList
        query={query}
        items={query.data?.items ?? []}
        keyOf={({ id }) => id}
        renderItem={(client) => <ClientRow {...client} />}
        header={
          <>
            {!hasNobody && (
              <SearchField label={t('clients.list.search')} value={search} onChange={setSearch} />
            )}
            {hasArchived && <ArchiveFilter archived={archived} onChange={setArchived} counts={counts} />}
          </>
        }
        empty={
          search || hasArchived ? (
            <EmptyState icon="search" title={t('common.noResults')} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('clients.list.empty')}
              detail={t('clients.list.emptyHint')}
              action={{ label: t('clients.list.add'), icon: 'add', onPress: add }}
            >
              <Button variant="ghost" label={t('clients.import.title')} onPress={importContacts} />
            </EmptyState>
          )
        }
      />
    </TabScreen>
  );
}

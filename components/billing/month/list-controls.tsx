import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FilterPills } from '@/components/ui/filter-pills';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import type { MonthSummary } from '@/lib/outbox/month-overlay';
import { FILTER_STATUSES, type ChargeFilter } from '@shared/domain/charge-list';

export interface ListView {
  filter: ChargeFilter;
  /** Null while the search field is closed. */
  search: string | null;
}

export const WHOLE_LIST: ListView = { filter: 'all', search: null };

interface ListControlsProps {
  counts: MonthSummary['counts'];
  view: ListView;
  onChange: (view: ListView) => void;
}

export function ListControls({ counts, view, onChange }: ListControlsProps): ReactElement {
  const { t } = useTranslation();
  const { filter, search } = view;
  const onSearch = (typed: string | null): void => onChange({ filter, search: typed });
  const canSelect = filter !== 'paid' && counts[filter] > 0 && counts.paid < counts.all;
  return (
    <View className="-my-1">
      {search !== null && (
        <View className="flex-row items-center gap-1 py-1">
          <SearchField
            autoFocus
            className="flex-1"
            label={t('billing.list.search')}
            value={search}
            onChange={onSearch}
          />
          <Button
            small
            variant="ghost"
            label={t('common.close')}
            aria-label={t('billing.list.closeSearch')}
            onPress={() => onSearch(null)}
          />
        </View>
      )}
      <FilterPills
        label={t('billing.list.filter')}
        value={filter}
        onChange={(chosen) => onChange({ filter: chosen, search })}
        options={(Object.keys(FILTER_STATUSES) as ChargeFilter[]).map((value) => ({
          value,
          label: t(`billing.list.filters.${value}`),
          count: counts[value],
        }))}
      />
      {search === null && (
        <View className="-my-1 flex-row items-center gap-2">
          <Text variant="meta" className="flex-1 py-2">
            {canSelect ? t('billing.list.hint') : t('billing.charges', { count: counts[filter] })}
          </Text>
          <IconButton
            icon="search"
            variant="plain"
            label={t('billing.list.search')}
            onPress={() => onSearch('')}
          />
        </View>
      )}
    </View>
  );
}

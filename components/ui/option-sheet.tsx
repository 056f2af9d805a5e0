import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fold } from '@shared/domain/text';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { List } from './list';
import { ListRow } from './list-row';
import type { Option } from './option';
import { PagedList, type PagedQuery } from './paged-list';
import { QueryState } from './query-state';
import { SearchField } from './search-field';
import { Sheet } from './sheet';

export interface SelectOption extends Option<string> {
  detail?: string;
}

export interface OptionSource {
  options: readonly SelectOption[];
  /** Where the options come from, if they have to load. */
  query?: PagedQuery;
  /** For options that the server searches and pages. Without it, they are searched here. */
  onSearch?: (search: string) => void;
  /** Under the options, such as a button that adds one. It gets the function that closes the sheet. */
  footer?: (close: () => void) => ReactNode;
}

interface OptionSheetProps extends OptionSource {
  title: string;
  value: string;
  onPick: (option: SelectOption) => void;
  onClose: () => void;
}

const FEW_OPTIONS = 8;

export function OptionSheet({
  title,
  value,
  options,
  query,
  onSearch,
  footer,
  onPick,
  onClose,
}: OptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const long = Boolean(onSearch) || options.length > FEW_OPTIONS;

  function searchFor(typed: string): void {
    setSearch(typed);
    onSearch?.(typed);
  }

  function close(): void {
    searchFor('');
    onClose();
  }

  const row = (option: SelectOption): ReactElement => (
    <ListRow
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.detail}
      chevron={false}
      trailing={option.value === value && <Icon name="checkmark-circle" />}
      onPress={() => {
        onPick(option);
        close();
      }}
    />
  );
  const empty = <EmptyState icon="search" title={t(search ? 'common.noResults' : 'common.noOptions')} />;

  function rows(): ReactElement {
    if (query && onSearch)
      return (
        <PagedList
          query={query}
          items={options}
          keyOf={({ value }) => value}
          renderItem={row}
          empty={empty}
        />
      );
    if (options.length === 0) return query ? <QueryState query={query}>{() => empty}</QueryState> : empty;
    if (!long) return <View className="gap-2">{options.map(row)}</View>;
    return (
      <List
        data={options.filter(({ label, detail = '' }) => fold(`${label} ${detail}`).includes(fold(search)))}
        keyExtractor={({ value }) => value}
        renderItem={({ item }) => row(item)}
        ListEmptyComponent={empty}
      />
    );
  }

  return (
    <Sheet title={title} onClose={close} scroll={!long} footer={footer?.(close)}>
      {long && (
        <SearchField
          label={t('common.search')}
          value={search}
          onChange={searchFor}
          className="px-gutter pb-3"
        />
      )}
      {rows()}
    </Sheet>
  );
}

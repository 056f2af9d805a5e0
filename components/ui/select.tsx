import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fold } from '@shared/domain/text';
import { cx } from './cx';
import { EmptyState } from './empty-state';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon } from './icon';
import { List } from './list';
import { ListRow } from './list-row';
import type { Option } from './option';
import { PagedList, type PagedQuery } from './paged-list';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SelectOption extends Option<string> {
  detail?: string;
}

export interface SelectProps extends Omit<FieldFrameProps, 'children'> {
  value: string;
  onChange: (value: string) => void;
  options: readonly SelectOption[];
  /** Names the value when it may be missing from the loaded options. */
  valueLabel?: string;
  /** For options that the server searches and pages. Without it, they are searched here. */
  remote?: { query: PagedQuery; search: string; onSearch: (search: string) => void };
  /** Under the options, such as a button that adds one. It gets the function that closes the sheet. */
  footer?: (close: () => void) => ReactNode;
  disabled?: boolean;
}

const FEW_OPTIONS = 8;

export function Select({
  value,
  onChange,
  options,
  valueLabel,
  remote,
  footer,
  disabled,
  ...frame
}: SelectProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<SelectOption>();
  const shown = [...options, picked].find((option) => option?.value === value)?.label ?? valueLabel;
  const onSearch = remote?.onSearch ?? setSearch;
  const long = Boolean(remote) || options.length > FEW_OPTIONS;

  function close(): void {
    setOpen(false);
    onSearch('');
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
        setPicked(option);
        onChange(option.value);
        close();
      }}
    />
  );
  const empty = <EmptyState icon="search" title={t('common.noResults')} />;

  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${shown ?? t('common.choose')}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        className={cx(
          'min-h-12 flex-row items-center gap-2 rounded-control border bg-card px-3 py-2',
          frame.error ? 'border-error-text' : 'border-field',
          disabled && 'opacity-50',
        )}
      >
        <Text variant="row" weight="normal" tone={shown ? 'default' : 'muted'} className="flex-1">
          {shown ?? t('common.choose')}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
      <Sheet visible={open} title={frame.label} onClose={close} scroll={!long} footer={footer?.(close)}>
        {long ? (
          <>
            <SearchField
              label={t('common.search')}
              value={remote?.search ?? search}
              onChange={onSearch}
              className="px-gutter pb-3"
            />
            {remote ? (
              <PagedList
                query={remote.query}
                items={options}
                keyOf={(option) => option.value}
                renderItem={row}
                empty={empty}
              />
            ) : (
              <List
                data={options.filter(({ label, detail = '' }) =>
                  fold(`${label} ${detail}`).includes(fold(search)),
                )}
                keyExtractor={(option) => option.value}
                renderItem={({ item }) => row(item)}
                ListEmptyComponent={empty}
              />
            )}
          </>
        ) : (
          <View className="gap-2">{options.length > 0 ? options.map(row) : empty}</View>
        )}
      </Sheet>
    </FieldFrame>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import type { PagedQuery } from './paged-list';
import { QueryState, type QueryLike } from './query-state';
import { SectionLabel } from './section-label';
import { Text } from './text';

interface PagedSectionProps {
  title: string;
  query: PagedQuery | QueryLike<unknown>;
  empty: string;
  add?: Pick<ButtonProps, 'label' | 'onPress'>;
  children: ReactElement[];
}

/** A short list within a page, which grows on request. */
export function PagedSection({ title, query, empty, add, children }: PagedSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <SectionLabel>{title}</SectionLabel>
        {add && <Button small variant="ghost" icon="add" className="-mb-2 -mr-3" {...add} />}
      </View>
      <QueryState inline query={query}>
        {() => (children.length > 0 ? children : <Text tone="muted">{empty}</Text>)}
      </QueryState>
      {'hasNextPage' in query && query.hasNextPage && (
        <Button
          small
          variant="ghost"
          label={t('common.showMore')}
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

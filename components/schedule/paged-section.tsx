import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import type { PagedQuery } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';

interface PagedSectionProps {
  title: string;
  query: PagedQuery;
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
      <QueryState query={query}>
        {() => (children.length > 0 ? children : <Text tone="muted">{empty}</Text>)}
      </QueryState>
      {query.hasNextPage && (
        <Button
          small
          variant="ghost"
          label={t('schedule.upcoming.more')}
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

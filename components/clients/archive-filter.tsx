import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '@/components/ui/filter-pills';

interface ArchiveFilterProps {
  archived: boolean;
  onChange: (archived: boolean) => void;
  counts?: { active: number; archived: number };
}

export function ArchiveFilter({ archived, onChange, counts }: ArchiveFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterPills
      label={t('clients.filter.label')}
      options={(['active', 'archived'] as const).map((value) => ({
        value,
        label: t(`clients.filter.${value}`),
        count: counts?.[value],
      }))}
      value={archived ? 'archived' : 'active'}
      onChange={(value) => onChange(value === 'archived')}
    />
  );
}

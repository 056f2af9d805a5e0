import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { DayField } from '@/components/ui/form/fields';
import { useParsedForm } from '@/components/ui/form/use-parsed-form';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import { parseDay, type Day } from '@shared/domain/calendar';
import { formatDay } from '@shared/domain/date-format';
import { dueDateHint } from '../charge-text';

interface DueDateProps {
  day: Day;
  /** The user set it, rather than the clients' own due days. */
  chosen: boolean;
  onChange: (day: Day | undefined) => void;
}

function DueDateSheet({
  day,
  chosen,
  onChange,
  onClose,
}: DueDateProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const form = useParsedForm({ dueDate: formatDay(day) }, { dueDate: parseDay });
  const typed = parseDay(useWatch({ control: form.control, name: 'dueDate' })).value;
  function choose(dueDate: Day | undefined): void {
    onChange(dueDate);
    onClose();
  }
  const apply = form.submit(({ dueDate }) => choose(dueDate));
  return (
    <Sheet title={t('billing.due.forAll')} onClose={onClose}>
      <DayField
        form={form}
        name="dueDate"
        label={t('billing.due.label')}
        hint={dueDateHint(typed, today)}
        onSubmitEditing={apply}
      />
      <Button label={t('billing.due.apply')} onPress={apply} />
      {chosen && (
        <Button variant="ghost" label={t('billing.due.restore')} onPress={() => choose(undefined)} />
      )}
    </Sheet>
  );
}

export function DueDateForAll({ moved, ...props }: DueDateProps & { moved: boolean }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [editing, setEditing] = useState(false);
  return (
    <View>
      <ListRow
        chevron
        icon="calendar-outline"
        title={t('billing.due.label')}
        subtitle={dueDateHint(props.day, today, moved)}
        onPress={() => setEditing(true)}
        trailing={
          <Text variant="row" weight="bold" tabular>
            {formatDay(props.day)}
          </Text>
        }
      />
      {editing && <DueDateSheet {...props} onClose={() => setEditing(false)} />}
    </View>
  );
}

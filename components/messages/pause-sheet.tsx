import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { DayField, FormError } from '@/components/ui/form/fields';
import { useParsedForm } from '@/components/ui/form/use-parsed-form';
import { Sheet } from '@/components/ui/sheet';
import { useToday } from '@/hooks/use-today';
import { addDays, parseDay, type Day } from '@shared/domain/calendar';
import { formatDay } from '@shared/domain/date-format';

const PROPOSED_DAYS = 7;

interface PauseSheetProps {
  onPause: (until: Day) => Promise<unknown>;
  onClose: () => void;
}

export function PauseSheet({ onPause, onClose }: PauseSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useParsedForm({ until: formatDay(addDays(useToday(), PROPOSED_DAYS)) }, { until: parseDay });
  const submit = form.submit(({ until }) => onPause(until).then(onClose));
  return (
    <Sheet
      title={t('messages.charge.pauseTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('messages.charge.pauseTitle')}
          loading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <DayField
        form={form}
        name="until"
        label={t('messages.charge.pauseUntil')}
        hint={t('messages.charge.pauseHint')}
      />
      <FormError form={form} />
    </Sheet>
  );
}

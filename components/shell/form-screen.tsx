import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FormError, type FormLike } from '@/components/ui/form/fields';
import { StackScreen, type StackScreenProps } from './stack-screen';
import { useLeaveGuard } from './use-leave-guard';

interface FormScreenProps<Typed extends FieldValues, Values> extends Omit<
  StackScreenProps,
  'modal' | 'scroll'
> {
  form: FormLike<Typed, Values>;
  /** From `form.submit`. */
  onSubmit: () => void;
  submitLabel?: string;
}

/** A form whose button stays above the keyboard, and which asks before discarding what was typed. */
export function FormScreen<Typed extends FieldValues, Values>({
  form,
  onSubmit,
  submitLabel,
  footer,
  children,
  ...screen
}: FormScreenProps<Typed, Values>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useLeaveGuard(isDirty && !isSubmitting);
  return (
    <StackScreen
      {...screen}
      modal
      footer={
        <>
          <FormError form={form} />
          {footer}
          <Button label={submitLabel ?? t('common.save')} loading={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      <View className="gap-4">{children}</View>
    </StackScreen>
  );
}

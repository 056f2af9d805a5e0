import type { ComponentType, ReactElement } from 'react';
import { useController, useFormState, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../field-frame';
import { Input } from '../input';
import { Notice } from '../notice';
import type { Option } from '../option';
import { Segmented } from '../segmented';
import { Select, type SelectProps } from '../select';
import { DayInput, MoneyInput, TimeInput, type TypedInputProps } from '../typed-inputs';

export interface FormLike<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>;
}

interface Bound<Typed extends FieldValues, Values> {
  form: FormLike<Typed, Values>;
  name: Path<Typed>;
}

type TextFieldComponent = <Typed extends FieldValues, Values>(
  props: Bound<Typed, Values> & Omit<TypedInputProps, 'value' | 'onChangeText'>,
) => ReactElement;

function bound(Box: ComponentType<TypedInputProps>): TextFieldComponent {
  return function Field({ form, name, ...props }) {
    const { field, fieldState } = useController({ control: form.control, name });
    const { ref, value, onChange, onBlur } = field;
    return (
      <Box
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        {...props}
      />
    );
  };
}

function PhoneInput(props: TypedInputProps): ReactElement {
  const { t } = useTranslation();
  return <Input inputMode="tel" placeholder={t('common.phoneExample')} {...props} />;
}

function WholeNumberInput(props: TypedInputProps): ReactElement {
  return <Input inputMode="numeric" selectTextOnFocus {...props} />;
}

export const TextField = bound(Input);
export const MoneyField = bound(MoneyInput);
export const WholeNumberField = bound(WholeNumberInput);
export const PhoneField = bound(PhoneInput);
export const DayField = bound(DayInput);
export const TimeField = bound(TimeInput);

export function SelectField<Typed extends FieldValues, Values>({
  form,
  name,
  onChange,
  ...props
}: Bound<Typed, Values> &
  Omit<SelectProps, 'value' | 'onChange'> &
  Partial<Pick<SelectProps, 'onChange'>>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value: chosen } = field;
  return (
    <Select
      ref={ref}
      value={chosen}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onChange?.(value);
      }}
      {...props}
    />
  );
}

export function ChoiceField<Typed extends FieldValues, Values>({
  form,
  name,
  label,
  hint,
  options,
}: Bound<Typed, Values> & {
  label: string;
  hint?: string;
  options: readonly Option<string>[];
}): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Segmented<string> label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

/** The refusal that names no field. FormScreen shows it by itself; a form in a sheet places it. */
export function FormError<Typed extends FieldValues, Values>({
  form,
}: {
  form: FormLike<Typed, Values>;
}): ReactElement | null {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Notice tone="error" title={message} /> : null;
}

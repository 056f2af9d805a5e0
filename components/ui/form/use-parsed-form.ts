import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { Parsed } from '@shared/domain/parsed';

/** A field without a parser passes as it is. A parser gets only its own field's value. */
type Parsers<Typed> = { [Name in keyof Typed]?: (typed: Typed[Name]) => Parsed<unknown> };

type Clean<Typed, Given> = {
  [Name in keyof Typed]: Name extends keyof Given
    ? Given[Name] extends (typed: never) => infer Result
      ? Extract<Result, { error?: undefined }> extends { value: infer Value }
        ? Value
        : never
      : Typed[Name]
    : Typed[Name];
};

export interface ParsedForm<Typed extends FieldValues, Values> extends UseFormReturn<Typed, unknown, Values> {
  /** Makes the submit handler. What `save` throws is shown beside the field it names, or above the button. */
  submit: (save: (values: Values) => unknown) => () => void;
}

/** Lets a field stay empty, as null. */
export function optional<Value>(
  parse: (typed: string) => Parsed<Value>,
): (typed: string) => Parsed<Value | null> {
  return (typed) => (typed.trim() ? parse(typed) : { value: null });
}

/**
 * A form that holds what was typed and submits what the parsers read from it.
 * `parsers` may be a function of all the typed values, for a field whose rule depends on another.
 */
export function useParsedForm<Typed extends FieldValues, Given extends Parsers<Typed>>(
  typed: Typed,
  parsers: Given | ((typed: Typed) => Given),
): ParsedForm<Typed, Clean<Typed, Given>> {
  type Values = Clean<Typed, Given>;

  const form = useForm<Typed, unknown, Values>({
    defaultValues: typed as DefaultValues<Typed>,
    resolver: (current) => {
      const values: FieldValues = { ...current };
      const errors: FieldErrors = {};
      const byName: Parsers<FieldValues> = typeof parsers === 'function' ? parsers(current) : parsers;
      for (const [name, parse] of Object.entries(byName)) {
        const parsed = parse?.(current[name]);
        if (parsed?.error !== undefined) errors[name] = { type: 'parse', message: parsed.error };
        else if (parsed) values[name] = parsed.value;
      }
      return Object.keys(errors).length > 0
        ? { values: {}, errors: errors as FieldErrors<Typed> }
        : { values: values as Values, errors: {} };
    },
  });

  const submit = (save: (values: Values) => unknown) => (): void =>
    void form.handleSubmit(async (values) => {
      try {
        await save(values);
        form.reset(form.getValues());
      } catch (error) {
        const { message, field } = error as Error & { field?: string };
        if (field && field in typed) form.setError(field as Path<Typed>, { message }, { shouldFocus: true });
        else form.setError('root', { message });
      }
    })();

  return Object.assign(form, { submit });
}

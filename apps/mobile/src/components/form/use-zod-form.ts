import { toProblemCode, type ProblemCode } from '@cashier/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import {
  set,
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseControllerReturn,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeFailure } from '@/language/describe-error';

/** Values while they are being typed: a number is null when its field is empty or unreadable. */
export type Draft<Value> = Value extends number
  ? Value | null
  : Value extends string | boolean
    ? Value
    : Value extends object
      ? { [Key in keyof Value]: Draft<Value[Key]> }
      : Value;

type FormSchema = z.ZodType<FieldValues, FieldValues>;
export type DraftOf<Schema extends FormSchema> = Draft<z.input<Schema>> & FieldValues;
export type ZodForm<Schema extends FormSchema> = UseFormReturn<
  DraftOf<Schema>,
  unknown,
  z.output<Schema>
>;

export interface BoundProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The `type` of an error whose message is a sentence already, and not a problem code. */
export const WORDED = 'worded';

type Unreadable = Map<string, ProblemCode>;

// The schema sees null for text that is no number, and may allow null. So each form also keeps
// the fields whose text could not be read, and why.
const unreadableByForm = new WeakMap<object, Unreadable>();

export function useZodForm<Schema extends FormSchema>(
  schema: Schema,
  defaultValues: DefaultValues<DraftOf<Schema>>,
): ZodForm<Schema> {
  type FormResolver = Resolver<DraftOf<Schema>, unknown, z.output<Schema>>;
  const resolveSchema = zodResolver(schema) as unknown as FormResolver;
  const [unreadable] = useState<Unreadable>(() => new Map());

  const resolver: FormResolver = async (...parameters) => {
    const result = await resolveSchema(...parameters);
    if (unreadable.size === 0) return result;
    for (const [name, message] of unreadable) set(result.errors, name, { type: 'text', message });
    return { values: {}, errors: result.errors };
  };

  const form = useForm({ resolver, defaultValues });
  useEffect(() => void unreadableByForm.set(form.control, unreadable), [form.control, unreadable]);
  return form;
}

/** Holds the form back while this field's text cannot be read. */
export function useUnreadableText(
  control: object,
  name: string,
  problem: ProblemCode | undefined,
): (problem: ProblemCode | undefined) => void {
  const report = useCallback(
    (found: ProblemCode | undefined): void => {
      const unreadable = unreadableByForm.get(control);
      if (found) unreadable?.set(name, found);
      else unreadable?.delete(name);
    },
    [control, name],
  );
  useEffect(() => {
    report(problem);
    return () => report(undefined);
  }, [report, problem]);
  return report;
}

type Focusable = { focus?: () => void } | null;

const fieldsByForm = new WeakMap<object, Map<string, RefObject<Focusable>>>();

/** Whether a field of this name is on the screen, to show an error beside. */
export function hasField(control: object, name: string): boolean {
  return fieldsByForm.get(control)?.has(name) ?? false;
}

/** At once: `setFocus` waits for a timer, and a quick key after Enter lands in the old field. */
export function focusField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): void {
  fieldsByForm.get(control)?.get(name)?.current?.focus?.();
}

/** Words an error of react-hook-form's, for one that no field shows, such as a list's own. */
export function useErrorText(): (error: Partial<FieldError> | undefined) => string | undefined {
  const { t } = useTranslation();
  return (error) => {
    if (!error?.message) return undefined;
    return error.type === WORDED
      ? error.message
      : describeFailure({ code: toProblemCode(error.message) }, t);
  };
}

type BoundField<Values extends FieldValues> = UseControllerReturn<Values>['field'] & {
  error: string | undefined;
};

export function useBoundField<Values extends FieldValues, Output>({
  control,
  name,
}: BoundProps<Values, Output>): BoundField<Values> {
  const { field, fieldState } = useController({ control, name });
  const input = useRef<Focusable>(null);
  useEffect(() => {
    const fields = fieldsByForm.get(control) ?? new Map<string, RefObject<Focusable>>();
    fieldsByForm.set(control, fields.set(name, input));
    return () => void fields.delete(name);
  }, [control, name]);
  const { ref: register } = field;
  const ref = useCallback(
    (element: Focusable): void => {
      input.current = element;
      register(element);
    },
    [register],
  );
  return { ...field, ref, error: useErrorText()(fieldState.error) };
}

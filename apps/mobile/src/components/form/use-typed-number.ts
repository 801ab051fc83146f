import { NUMBER_MARKS, type Parsed, type ProblemCode } from '@cashier/core';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { InputProps } from '@/components/ui';
import { useLanguage } from '@/hooks/language/use-language';
import { useBoundField, useUnreadableText, type BoundProps } from './use-zod-form';

export interface Notation {
  read: (text: string) => Parsed<number>;
  write: (value: number) => string;
}

interface TypedNumber {
  input: Pick<
    InputProps,
    'ref' | 'error' | 'value' | 'onChangeText' | 'restingText' | 'placeholder'
  >;
  /** Why the text cannot be taken as it stands. */
  problem: ProblemCode | undefined;
  /** Reads the same text again in another way, as when its unit changes. */
  reread: (read: Notation['read']) => void;
}

interface Entry {
  text: string;
  value: number | null;
  problem?: ProblemCode;
}

/** Binds a field's text to a number in the form. */
export function useTypedNumber<Values extends FieldValues, Output>(
  bound: BoundProps<Values, Output>,
  notation: Notation,
  emptyIsZero?: boolean,
): TypedNumber {
  const language = useLanguage();
  const field = useBoundField(bound);
  const value: number | null = field.value ?? null;
  const [last, setLast] = useState<Entry>();
  // The typed text stands until the form is given another value from outside.
  const typed = last?.value === value ? last : undefined;
  if (last && !typed) setLast(undefined);
  const reportUnreadable = useUnreadableText(bound.control, bound.name, typed?.problem);

  function enter(text: string, read = notation.read): void {
    const parsed: Parsed<number | null> =
      text.trim() === '' ? { ok: true, value: emptyIsZero ? 0 : null } : read(text);
    const entry: Entry = parsed.ok
      ? { text, value: parsed.value }
      : { text, value: null, problem: parsed.problem };
    reportUnreadable(entry.problem);
    setLast(entry);
    field.onChange(entry.value);
  }

  const written = value === null || (emptyIsZero && value === 0) ? '' : notation.write(value);
  // Text is edited without thousands marks: a digit taken off "12.000" would leave twelve.
  const text = typed?.text ?? written.replaceAll(NUMBER_MARKS[language].group, '');
  return {
    input: {
      ref: field.ref,
      error: field.error,
      value: text,
      restingText: written === text ? undefined : written,
      placeholder: emptyIsZero ? '0' : undefined,
      onChangeText: (next) => enter(next),
    },
    problem: typed?.problem,
    reread: (read) => enter(text, read),
  };
}

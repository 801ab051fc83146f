import { useRef } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/language/describe-error';
import { toFailure } from '@/services/failure';
import { haptics } from '@/services/haptics';
import { hasField, WORDED } from './use-zod-form';

interface Submission {
  submit: () => void;
  busy: boolean;
  /** Why the last attempt failed, when no field can say so. */
  error: string | undefined;
  /** True from the press until `onSubmit` settles, without waiting for a render. */
  isUnderWay: () => boolean;
}

/**
 * Validates, then runs `onSubmit`, once however often it is pressed. What that throws goes to the
 * field that it names, or else to `error`.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => unknown,
): Submission {
  const { t } = useTranslation();
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const underWay = useRef(false);

  function show(error: unknown): void {
    const failure = toFailure(error);
    const worded = { type: WORDED, message: describeFailure(failure, t) };
    const name = failure.field as FieldPath<Values> | undefined;
    if (name && hasField(form.control, name)) {
      form.setError(name, worded, { shouldFocus: true });
    } else {
      form.setError('root', worded);
    }
    haptics.error();
  }

  async function send(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      show(error);
    }
  }

  function submit(): void {
    if (underWay.current) return;
    underWay.current = true;
    void form
      .handleSubmit(send, haptics.error)()
      .finally(() => {
        underWay.current = false;
      });
  }

  return {
    submit,
    busy: isSubmitting,
    error: errors.root?.message,
    isUnderWay: () => underWay.current,
  };
}

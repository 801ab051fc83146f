import { dateField, noteField, type StockEntry, type StockRecord } from '@cashier/core';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField, WORDED } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { Banner, Card, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { StockEntryPlan } from '@/hooks/stock/use-stock-entry';
import { useAsking } from '@/hooks/ui/use-asking';
import { describeError } from '@/language/describe-error';
import { useAppNavigation } from '@/navigation/hooks';
import { useReadOnly, useToday } from '@/stores/session';
import { EntryQuestions, EntryQuestionsDialog } from './entry-questions';

/** What the form of every stock record has. */
export const entryFields = z.object({ date: dateField, correctionReason: noteField });
type EntryFields = z.output<typeof entryFields>;

export function useEntryDefaults(corrected: StockRecord | undefined): EntryFields {
  const [today, { dayOf }] = [useToday(), useFormat()];
  return { date: corrected ? dayOf(corrected.createdAt) : today, correctionReason: '' };
}

interface EntryFormProps<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  kind: StockEntry['kind'];
  corrected: StockRecord | undefined;
  plan: StockEntryPlan;
  entryOf: (values: Output) => StockEntry;
  /** A last question; false keeps the form open. */
  mayRecord?: (values: Output) => Promise<boolean>;
  onSaved?: (values: Output) => unknown;
  /** What saving will lead to. It follows the questions, whose answers change it. */
  result: ReactNode;
  /** What is typed is kept elsewhere, so leaving loses nothing. */
  isKept?: boolean;
  children: ReactNode;
}

/** Saves a stock record, or corrects one in a single step. */
export function EntryForm<Values extends FieldValues, Output extends EntryFields>({
  subtitle,
  form,
  kind,
  corrected,
  plan,
  entryOf,
  mayRecord,
  onSaved,
  result,
  children,
  ...screen
}: EntryFormProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useAppNavigation();
  const when = corrected && format.dateTime(corrected.createdAt);
  const asking = useAsking<true, boolean>();
  // An answer in the dialog changes the plan while the save waits.
  const latestPlan = useRef(plan);
  useEffect(() => void (latestPlan.current = plan));

  async function save(values: Output): Promise<void> {
    if (values.date > today) {
      const error = { type: WORDED, message: t('stock.in.future') };
      return form.setError('date' as FieldPath<Values>, error);
    }
    if (mayRecord && !(await mayRecord(values))) return;
    if (plan.isUnanswered && !(await asking.ask(true))) return;
    const entry = entryOf(values);
    const correctionReason = values.correctionReason || undefined;
    await latestPlan.current.save({
      ...entry,
      payload: { ...entry.payload, correctionReason },
    } as StockEntry);
    toast(t(corrected ? 'stock.correct.done' : 'stock.saved'));
    // The record is in, so the form must close whatever follows: a second Save would enter it twice.
    await Promise.resolve(onSaved?.(values)).catch((error) =>
      toast(describeError(error, t), 'bad'),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      {...screen}
      subtitle={corrected ? t('stock.correct.subtitle') : subtitle}
      form={form}
      onSubmit={save}
      submitDisabled={useReadOnly()}
    >
      {corrected && <Banner message={t('stock.correct.message', { when })} />}
      {children}
      {asking.question ? (
        <EntryQuestionsDialog kind={kind} plan={plan} onAnswer={asking.answer} />
      ) : (
        <EntryQuestions kind={kind} plan={plan} />
      )}
      {result}
      {plan.results && plan.isEstimate && (
        <Banner tone="warn" message={t('stock.result.estimate')} />
      )}
      {corrected && (
        <Card>
          <TextField
            control={form.control}
            name={'correctionReason' as FieldPath<Values>}
            label={t('stock.correct.reason')}
            placeholder={t('stock.correct.optional')}
          />
        </Card>
      )}
    </FormScreen>
  );
}

import type { ReactElement, ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { Banner, Card, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import type { ShownMove } from '@/services/stock/history';
import { submit } from '@/stores/outbox';
import { useReadOnly } from '@/stores/session';

interface MoveFormProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  corrected: ShownMove | undefined;
  /** The form's own fields include the reason, which then serves the correction too. */
  hasReason?: boolean;
  /** A last question; false keeps the form open. */
  mayRecord?: (values: Output) => Promise<boolean>;
  record: (values: Output) => Promise<void>;
  children: ReactNode;
}

/** Records a stock move, first cancelling the one that it corrects. */
export function MoveForm<Values extends FieldValues, Output extends { reason?: string }>({
  title,
  form,
  corrected,
  hasReason,
  mayRecord,
  record,
  children,
}: MoveFormProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const when = corrected && format.dateTime(corrected.createdAt);

  async function save(values: Output): Promise<void> {
    if (mayRecord && !(await mayRecord(values))) return;
    // Cancelling twice is harmless, so a save that failed half way can be repeated.
    if (corrected) {
      await submit('stock.cancel', { id: corrected.refId, reason: values.reason ?? '' });
    }
    await record(values);
    toast(t('stock.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      subtitle={corrected && t('stock.correct.subtitle')}
      form={form}
      onSubmit={save}
      submitDisabled={useReadOnly()}
    >
      {corrected && <Banner message={t('stock.correct.message', { when })} />}
      {children}
      {corrected && !hasReason && (
        <Card>
          <TextField
            control={form.control}
            name={'reason' as FieldPath<Values>}
            label={t('stock.correct.reason')}
          />
        </Card>
      )}
    </FormScreen>
  );
}

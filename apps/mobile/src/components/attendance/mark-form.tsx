import { ITEM_KINDS, type Attendance, type LocalDate } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField, useSubmit, useZodForm } from '@/components/form';
import { Banner, Button, toast } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { submit as submitChange } from '@/stores/outbox';

const markPayload = ITEM_KINDS['attendance.mark'].payload;

interface MarkFormProps {
  memberId: string;
  date: LocalDate;
  day: Attendance | undefined;
  onSaved: () => void;
}

export function MarkForm({ memberId, date, day, onSaved }: MarkFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(markPayload, {
    memberId,
    date,
    status: day?.status === 'absent' ? 'absent' : 'leave',
    note: day?.note ?? '',
  });
  const { submit, busy, error } = useSubmit(form, async (mark) => {
    await submitChange('attendance.mark', mark);
    onSaved();
    toast(t('common.saved'));
  });
  const { run } = useAction();

  async function unmark(): Promise<void> {
    await submitChange('attendance.unmark', { memberId, date });
    onSaved();
    toast(t('attendance.unmarked'));
  }

  const options = markPayload.shape.status.options.map((value) => ({
    value,
    label: t(`attendance.status.${value}`),
  }));
  return (
    <>
      <ChoiceField
        control={form.control}
        name="status"
        label={t('attendance.markAs')}
        options={options}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('attendance.note')}
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
      <Button label={t('common.save')} busy={busy} onPress={submit} />
      {day?.marked && (
        <Button variant="outline" label={t('attendance.unmark')} onPress={() => run(unmark)} />
      )}
    </>
  );
}

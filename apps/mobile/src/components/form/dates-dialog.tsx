import { periodQuery, type Period } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { DateField } from './choice-fields';
import { useSubmit } from './use-submit';
import { useZodForm } from './use-zod-form';

interface DatesDialogProps {
  period: Period;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

export function DatesDialog({ period, onChoose, onClose }: DatesDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(periodQuery, period);
  const { submit } = useSubmit(form, onChoose);
  return (
    <Dialog
      visible
      icon="calendar-outline"
      title={t('reports.period.choose')}
      action={{ label: t('reports.period.show'), onPress: submit }}
      onClose={onClose}
    >
      <DateField control={form.control} name="from" label={t('reports.period.from')} />
      <DateField control={form.control} name="to" label={t('reports.period.to')} />
    </Dialog>
  );
}

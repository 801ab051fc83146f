import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form';
import { Folded } from '@/components/ui';
import { useToday } from '@/stores/session';

interface WhenFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** The `date` of a record that is nearly always entered on its own day. */
export function WhenField<Values extends FieldValues, Output>({
  control,
}: WhenFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const name = 'date' as FieldPath<Values>;
  const date = useWatch({ control, name });
  const label = t('stock.date');
  return (
    <Folded title={label} summary={t('common.today')} isForcedOpen={date !== today}>
      <DateField hideLabel control={control} name={name} max={today} label={label} />
    </Folded>
  );
}

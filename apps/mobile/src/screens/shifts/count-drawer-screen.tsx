import { moneyField, noteField, RuleError, sumFigures } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MoneyField, TextField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { differenceTone, useShiftName } from '@/components/shifts/shift-row';
import { Card, confirm, FigureRow, Text, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import { haptics } from '@/services/haptics';
import { differenceText } from '@/services/shifts/report-lines';
import { submit } from '@/stores/outbox';
import { useCan } from '@/stores/session';

const schema = z.object({ counted: moneyField, note: noteField });

/** The first count is blind for everyone. A correction shows what it leaves. */
export function CountDrawerScreen({ route, navigation }: DetailProps<'CountDrawer'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seesReport = useCan('seeBooks');
  const { shift } = route.params;
  const { id, closedAt, expected } = shift;
  const form = useZodForm(schema, { counted: shift.counted, note: '' });
  const { control } = form;
  const typed = useWatch({ control, name: 'counted' });
  const step = closedAt ? 'correct' : 'close';
  const difference = expected === undefined || typed === null ? null : sumFigures(typed, -expected);

  async function save({ counted, note }: z.output<typeof schema>): Promise<void> {
    if (counted === shift.counted && note === '') throw new RuleError('required', 'note');
    const question = {
      icon: 'lock-closed-outline',
      title: t('shifts.close.sure', { amount: format.money(counted) }),
      message: t('shifts.close.final'),
      confirmLabel: t('shifts.close.confirm'),
      cancelLabel: t('shifts.close.again'),
    } as const;
    if (!closedAt && !(await confirm(question))) return;
    await submit('shift.close', { id, counted, note }, { shifts: [shift] });
    haptics.success();
    toast(closedAt ? t('common.saved') : t('shifts.close.done'));
    if (seesReport) navigation.popTo('ShiftReport', { shiftId: id });
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={t(`shifts.${step}.title`)}
      subtitle={useShiftName(shift)}
      form={form}
      submitLabel={closedAt ? undefined : t('shifts.close.title')}
      onSubmit={save}
    >
      <Card>
        <Text variant="small" tone="second">
          {t(`shifts.${step}.message`)}
        </Text>
        <MoneyField control={control} name="counted" label={t('shifts.close.counted')} />
        {closedAt && expected !== undefined && (
          <FigureRow label={t('shifts.expected')} value={format.money(expected)} />
        )}
        {closedAt && difference !== null && (
          <FigureRow
            strong
            label={t('shifts.difference')}
            value={differenceText(difference, { t, format })}
            tone={differenceTone(difference)}
          />
        )}
        <TextField
          control={control}
          name="note"
          label={t(closedAt ? 'shifts.correct.explanation' : 'shifts.note')}
        />
      </Card>
    </FormScreen>
  );
}

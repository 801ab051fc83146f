import { employeeRoleField, GRACE_MINUTES, timeOfDayField } from '@cashier/core';
import type { ReactElement, ReactNode } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField, TextField } from '@/components/form';
import { Card } from '@/components/ui';

/** Left empty, there is no shift. */
export const typedShiftField = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(timeOfDayField.nullable());

interface JobFieldsProps<Values extends FieldValues, Output> {
  /** Of a form with `role`, `shiftStart` and `payNote`. */
  control: Control<Values, unknown, Output>;
  children?: ReactNode;
}

export function JobFields<Values extends FieldValues, Output>({
  control,
  children,
}: JobFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const field = (
    name: 'role' | 'shiftStart' | 'payNote',
  ): { control: typeof control; name: FieldPath<Values> } => ({
    control,
    name: name as FieldPath<Values>,
  });
  // The owner's role is none of these, and is fixed.
  const { data: role } = employeeRoleField.safeParse(useWatch(field('role')));
  const roles = (['cashier', 'manager'] as const).map((value) => ({
    value,
    label: t(`common.roles.${value}`),
  }));
  return (
    <Card title={t('business.employees.job')} icon="briefcase-outline" iconTone="accent">
      {role && (
        <ChoiceField
          {...field('role')}
          label={t('business.employees.role')}
          hint={t(`business.employees.roleHints.${role}`)}
          options={roles}
        />
      )}
      <TextField
        {...field('shiftStart')}
        label={t('business.employees.shiftStart')}
        hint={t('business.employees.shiftHint', { minutes: GRACE_MINUTES })}
        placeholder={t('business.employees.shiftExample')}
        icon="time-outline"
        keyboardType="numbers-and-punctuation"
      />
      <TextField
        {...field('payNote')}
        multiline
        label={t('business.employees.payNote')}
        hint={t('business.employees.payNoteHint')}
      />
      {children}
    </Card>
  );
}

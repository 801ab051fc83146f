import { memberFields, type Member } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { JobFields, typedShiftField } from '@/components/business/job-fields';
import { SwitchField, TextField, useZodForm } from '@/components/form';
import { FormScreen, ScrollScreen } from '@/components/layout';
import { Card, confirm, EmptyState, toast } from '@/components/ui';
import type { DetailProps } from '@/navigation/types';
import { changedFields } from '@/services/records/changed-fields';
import { submit } from '@/stores/outbox';
import { useMember } from '@/stores/records';
import { useReadOnly } from '@/stores/session';

const employeeForm = memberFields.extend({ shiftStart: typedShiftField });

export function EmployeeFormScreen({
  route,
  navigation,
}: DetailProps<'EmployeeForm'>): ReactElement {
  const { t } = useTranslation();
  const member = useMember(route.params.memberId);
  if (member?.userId) return <EmployeeForm member={member} onSaved={navigation.goBack} />;
  return (
    <ScrollScreen title={t('business.employees.edit')}>
      <EmptyState icon="person-remove-outline" title={t('business.employees.gone')} />
    </ScrollScreen>
  );
}

function EmployeeForm({ member, onSaved }: { member: Member; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useReadOnly();
  const [opened] = useState(member);
  const { id, displayName, role, active, shiftStart, payNote = '' } = opened;
  const form = useZodForm(employeeForm, {
    displayName,
    role,
    active,
    shiftStart: shiftStart ?? '',
    payNote,
  });
  const { control } = form;
  const isDeactivating = !useWatch({ control, name: 'active' }) && active;

  const confirmDeactivating = (): Promise<boolean> =>
    confirm({
      tone: 'bad',
      icon: 'person-remove-outline',
      title: t('business.employees.deactivate.title', { name: displayName }),
      message: t('business.employees.deactivate.message'),
      confirmLabel: t('business.employees.deactivate.confirm'),
    });

  async function save(values: z.output<typeof employeeForm>): Promise<void> {
    const changes = changedFields<Partial<typeof values>>(opened, values);
    if (changes.active === false && !(await confirmDeactivating())) return;
    await submit('member.update', { id, ...changes });
    toast(t('common.saved'));
    onSaved();
  }

  return (
    <FormScreen
      title={t('business.employees.edit')}
      subtitle={member.identity ?? undefined}
      form={form}
      submitDisabled={isReadOnly && !isDeactivating}
      onSubmit={save}
    >
      <Card title={t('business.employees.person')} icon="person-outline">
        <TextField
          control={control}
          name="displayName"
          label={t('business.employees.name')}
          autoCapitalize="words"
        />
      </Card>
      <JobFields control={control}>
        {role !== 'owner' && (
          <SwitchField
            control={control}
            name="active"
            label={t('business.employees.active')}
            hint={t('business.employees.activeHint')}
          />
        )}
      </JobFields>
    </FormScreen>
  );
}

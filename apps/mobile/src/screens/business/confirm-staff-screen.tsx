import { employeeRoleField, type Role } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout';
import { Button, Card, EmptyState, SegmentedControl, Text, toast } from '@/components/ui';
import { useUnconfirmedStaff } from '@/hooks/business/use-unconfirmed-staff';
import { useAction } from '@/hooks/ui/use-action';
import type { DetailProps } from '@/navigation/types';
import { submit } from '@/stores/outbox';

type Answer = Role | 'gone';

export function ConfirmStaffScreen({ navigation }: DetailProps<'ConfirmStaff'>): ReactElement {
  const { t } = useTranslation();
  const staff = useUnconfirmedStaff();
  const [answers, setAnswers] = useState<Record<string, Answer | undefined>>({});
  const { run, busy } = useAction();
  const answered = staff.filter(({ id }) => id in answers);
  const options = [
    ...(['cashier', 'manager'] as const).map((value) => ({
      value,
      label: t(`common.roles.${value}`),
    })),
    { value: 'gone', label: t('business.confirmStaff.gone') } as const,
  ];

  async function confirm(): Promise<void> {
    for (const { id } of answered) {
      const { data: role } = employeeRoleField.safeParse(answers[id]);
      await submit('member.update', { id, active: role !== undefined, role });
    }
    if (answered.length < staff.length) return;
    toast(t('business.confirmStaff.done'));
    navigation.goBack();
  }

  return (
    <ScrollScreen
      title={t('business.confirmStaff.title')}
      footer={
        staff.length > 0 && (
          <Button
            label={t('business.confirmStaff.submit')}
            busy={busy}
            disabled={answered.length === 0}
            onPress={() => run(confirm)}
          />
        )
      }
    >
      {staff.length === 0 ? (
        <EmptyState icon="people-outline" title={t('business.confirmStaff.done')} />
      ) : (
        <Text>{t('business.confirmStaff.message')}</Text>
      )}
      {staff.map((member) => (
        <Card key={member.id} title={member.displayName} icon="person-outline">
          <Text variant="small" tone="faint">
            {t('business.confirmStaff.was', {
              identity: member.identity,
              role: t(`common.roles.${member.role}`),
            })}
          </Text>
          <SegmentedControl<Answer | undefined>
            label={member.displayName}
            options={options}
            value={answers[member.id]}
            onChange={(answer) => setAnswers({ ...answers, [member.id]: answer })}
          />
        </Card>
      ))}
    </ScrollScreen>
  );
}

import { INVITATION_DAYS, invitationBody } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeBox } from '@/components/auth/code-box';
import { IdentityField } from '@/components/auth/identity-field';
import { JobFields, typedShiftField } from '@/components/business/job-fields';
import { TextField, useZodForm } from '@/components/form';
import { FormScreen, ScrollScreen } from '@/components/layout';
import { Banner, Button, Card, Text } from '@/components/ui';
import type { DetailProps } from '@/navigation/types';
import { invite, useReadOnly } from '@/stores/session';

const inviteForm = invitationBody.extend({ shiftStart: typedShiftField });

interface Invitation {
  displayName: string;
  identity: string;
  code: string;
}

export function InviteScreen({ navigation }: DetailProps<'Invite'>): ReactElement {
  const { t } = useTranslation();
  const [made, setMade] = useState<Invitation>();
  if (!made) return <InviteForm onMade={setMade} />;
  return (
    <ScrollScreen
      title={t('business.employees.code.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Card
        icon="ticket-outline"
        title={t('business.employees.code.handOver', { name: made.displayName })}
      >
        <CodeBox code={made.code} testID="invitation-code" />
        <Text variant="small" tone="second">
          {t('business.employees.code.steps', { identity: made.identity })}
        </Text>
        <Banner
          tone="warn"
          message={t('business.employees.code.once', { days: INVITATION_DAYS })}
        />
      </Card>
    </ScrollScreen>
  );
}

function InviteForm({ onMade }: { onMade: (invitation: Invitation) => void }): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useReadOnly();
  const form = useZodForm(inviteForm, {
    displayName: '',
    identity: '',
    role: 'cashier',
    shiftStart: '',
    payNote: '',
  });
  const { control } = form;
  return (
    <FormScreen
      title={t('business.employees.invite')}
      form={form}
      submitLabel={t('business.employees.createCode')}
      submitDisabled={isReadOnly}
      onSubmit={async (terms) => onMade({ ...terms, ...(await invite(terms)) })}
    >
      <Card title={t('business.employees.person')} icon="person-outline">
        <TextField
          control={control}
          name="displayName"
          label={t('business.employees.name')}
          autoCapitalize="words"
        />
        <IdentityField
          control={control}
          name="identity"
          autoComplete="off"
          hint={t('business.employees.identityHint')}
        />
      </Card>
      <JobFields control={control} />
    </FormScreen>
  );
}

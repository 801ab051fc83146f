import { invitationBody } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentityField } from '@/components/auth/identity-field';
import { InvitationCode } from '@/components/business/invitation-code';
import { JobFields, typedShiftField } from '@/components/business/job-fields';
import { TextField, useZodForm } from '@/components/form';
import { FormScreen, ScrollScreen } from '@/components/layout';
import { Button, Card } from '@/components/ui';
import { useInvitations } from '@/hooks/business/use-invitations';
import type { DetailProps } from '@/navigation/types';
import type { InvitationBody } from '@/services/api/api';
import { invite, useReadOnly } from '@/stores/session';

const inviteForm = invitationBody.extend({ shiftStart: typedShiftField });

interface Made {
  displayName: string;
  identity: string;
  code: string;
}

export function InviteScreen({ navigation }: DetailProps<'Invite'>): ReactElement {
  const [made, setMade] = useState<Made>();
  return made ? <CodePage {...made} onDone={navigation.goBack} /> : <InviteForm onMade={setMade} />;
}

/** Done is in the card, away from the button that made the code, which may be tapped twice. */
function CodePage({ displayName, onDone, ...made }: Made & { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('business.employees.code.title')}>
      <Card
        icon="ticket-outline"
        title={t('business.employees.code.handOver', { name: displayName })}
      >
        <InvitationCode code={made.code} identity={made.identity} />
        <Button label={t('common.done')} onPress={onDone} />
      </Card>
    </ScrollScreen>
  );
}

function InviteForm({ onMade }: { onMade: (made: Made) => void }): ReactElement {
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
  const { refetch } = useInvitations();

  async function make(terms: InvitationBody): Promise<void> {
    onMade({ ...terms, ...(await invite(terms)) });
    void refetch();
  }

  return (
    <FormScreen
      title={t('business.employees.invite')}
      form={form}
      submitLabel={t('business.employees.createCode')}
      submitDisabled={isReadOnly}
      onSubmit={make}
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

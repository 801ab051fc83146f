import { INVITATION_DAYS } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeBox } from '@/components/auth/code-box';
import { Banner, Text } from '@/components/ui';

/** A code that has just been made, and what its invitee must do with it. */
export function InvitationCode({
  code,
  identity,
}: {
  code: string;
  identity: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CodeBox code={code} testID="invitation-code" />
      <Text variant="small" tone="second">
        {t('business.employees.code.steps', { identity })}
      </Text>
      <Banner tone="warn" message={t('business.employees.code.once', { days: INVITATION_DAYS })} />
    </>
  );
}

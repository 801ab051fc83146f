import type { Invitation } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, toast } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { invite, useReadOnly, withdrawInvitation } from '@/stores/session';
import { InvitationCode } from './invitation-code';

interface InvitationSheetProps {
  invitation: Invitation;
  onClose: () => void;
}

export function InvitationSheet({ invitation, onClose }: InvitationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useAction();
  const disabled = useReadOnly() || busy;
  const [code, setCode] = useState<string>();
  const { identity, displayName } = invitation;

  async function withdraw(): Promise<void> {
    await withdrawInvitation(identity);
    toast(t('business.invitations.withdrawn'));
    onClose();
  }

  return (
    <Sheet visible title={displayName} onClose={onClose}>
      {code ? (
        <InvitationCode code={code} identity={identity} />
      ) : (
        <>
          <Text tone="second">{t('business.invitations.help', { identity })}</Text>
          <Button
            icon="ticket-outline"
            label={t('business.invitations.renew')}
            disabled={disabled}
            onPress={() => run(async () => setCode((await invite(invitation)).code))}
          />
          <Button
            variant="outline"
            label={t('business.invitations.withdraw')}
            disabled={disabled}
            onPress={() => run(withdraw)}
          />
        </>
      )}
    </Sheet>
  );
}

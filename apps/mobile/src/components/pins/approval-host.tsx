import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { approve, useApprovalRequest, usePinHolders } from '@/stores/pins';
import { PinDialog } from './pin-dialog';

/** Shows what `askApproval` asks. */
export function ApprovalHost(): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useApprovalRequest();
  const people = usePinHolders().filter(({ approves }) => approves);
  useEffect(() => () => useApprovalRequest.getState().open?.answer(null), []);
  if (!open) return null;
  return (
    <PinDialog
      title={t('pins.approve.title')}
      message={open.message}
      people={people}
      onPin={async (memberId, pin) => open.answer(await approve(memberId, pin, open.record))}
      onClose={() => open.answer(null)}
    />
  );
}

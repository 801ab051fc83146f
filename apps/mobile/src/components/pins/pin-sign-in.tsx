import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { takeOver, usePinHolders } from '@/stores/pins';
import { PeopleRows } from './people-rows';
import { PinDialog } from './pin-dialog';

/** On the sign-in screen: those who can open the till with a PIN. */
export function PinSignIn(): ReactElement | null {
  const { t } = useTranslation();
  const people = usePinHolders();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = people.filter(({ memberId }) => memberId === chosenId);
  if (people.length === 0) return null;
  return (
    <>
      <PeopleRows people={people} title={t('pins.openTill')} onChoose={setChosenId} />
      {chosen.length > 0 && (
        <PinDialog
          title={t('pins.openTill')}
          people={chosen}
          onPin={takeOver}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </>
  );
}

import { PIN_LENGTH } from '@cashier/core';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFocusOnOpen, useSubmit, useZodForm } from '@/components/form';
import { Banner, Dialog } from '@/components/ui';
import { haptics } from '@/services/haptics';
import type { PinHolder } from '@/stores/pins';
import { PeopleRows } from './people-rows';
import { PinField } from './pin-field';

// The keeper judges it, and an emptied field is no mistake.
const pinForm = z.object({ pin: z.string() });

/** Rejects if the PIN is wrong. */
type OnPin = (memberId: string, pin: string) => Promise<void>;

function PinEntry({ person, onPin }: { person: PinHolder; onPin: OnPin }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(pinForm, { pin: '' });
  useFocusOnOpen(form.setFocus, 'pin');
  const { submit, error } = useSubmit(form, async ({ pin }) => {
    form.setValue('pin', '');
    await onPin(person.memberId, pin);
    haptics.success();
  });
  useEffect(() =>
    form.subscribe({
      formState: { values: true },
      callback: ({ values }) => values.pin.length === PIN_LENGTH && submit(),
    }),
  );
  return (
    <>
      <PinField
        control={form.control}
        name="pin"
        label={t('pins.pinOf', { name: person.name })}
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
    </>
  );
}

interface PinDialogProps {
  title: string;
  message?: string;
  /** With one, the PIN is asked for at once. */
  people: readonly PinHolder[];
  onPin: OnPin;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks who, and then for their PIN, which is tried as its last digit is typed. */
export function PinDialog({ people, onPin, children, ...dialog }: PinDialogProps): ReactElement {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(people.length === 1 ? people[0]?.memberId : undefined);
  const person = people.find(({ memberId }) => memberId === chosenId);
  return (
    <Dialog visible icon="keypad-outline" closeLabel={t('common.cancel')} {...dialog}>
      {!person && <PeopleRows people={people} onChoose={setChosenId} />}
      {person && !person.isLocked && <PinEntry person={person} onPin={onPin} />}
      {person?.isLocked && (
        <Banner tone="bad" message={t('pins.lockedOut', { name: person.name })} />
      )}
      {children}
    </Dialog>
  );
}

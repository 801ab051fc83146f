import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutDialog } from '@/components/settings/sign-out-row';
import { Banner, Button, Icon, Pressable, Text, toast } from '@/components/ui';
import { initialsOf } from '@/components/ui/initials';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import { useOwnUnsent } from '@/stores/own-unsent';
import { takeOver, usePinHolders } from '@/stores/pins';
import { useMe, useSession } from '@/stores/session';
import { PinDialog } from './pin-dialog';

function SwitchDialog(props: { onSignOut: () => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const byPin = useSession((session) => session.byPin);
  const held = useOwnUnsent('needingPassword');
  // A manager's own PIN is how they put the books away and go on selling.
  const mayLock = !byPin && me.role !== 'cashier';
  const people = usePinHolders().filter(({ memberId }) => memberId !== me.id || mayLock);

  async function hand(memberId: string, pin: string): Promise<void> {
    await takeOver(memberId, pin);
    const name = people.find((person) => person.memberId === memberId)?.name;
    toast(t('pins.switch.done', { name }));
    props.onClose();
  }

  return (
    <PinDialog
      title={t('pins.switch.title')}
      message={t('pins.switch.now', { name: me.displayName })}
      people={people}
      onPin={hand}
      onClose={props.onClose}
    >
      {held > 0 && !byPin && (
        <Banner tone="warn" message={t('settings.signOut.held', { count: held })} />
      )}
      <Button variant="plain" label={t('pins.switch.password')} onPress={props.onSignOut} />
    </PinDialog>
  );
}

/** Shows who is at the till, once anyone has a PIN on this device. */
export function SwitchButton(): ReactElement | null {
  const { t } = useTranslation();
  const { displayName } = useMe();
  // There the header has the same initials, which open More.
  const isWide = useIsWide();
  const [open, setOpen] = useState<'switch' | 'signOut'>();
  const close = (): void => setOpen(undefined);
  if (usePinHolders().length === 0) return null;
  return (
    <>
      <Pressable
        aria-label={t('pins.switch.open', { name: displayName })}
        onPress={() => setOpen('switch')}
        className="h-12 min-w-12 flex-row items-center justify-center gap-1 rounded-full bg-card px-3 active:opacity-70"
      >
        {isWide && <Icon name="swap-horizontal" color="primary-ink" />}
        <Text weight="bold" tone="primary" allowFontScaling={false}>
          {initialsOf(displayName)}
        </Text>
      </Pressable>
      {open === 'switch' && <SwitchDialog onSignOut={() => setOpen('signOut')} onClose={close} />}
      {open === 'signOut' && <SignOutDialog onClose={close} />}
    </>
  );
}

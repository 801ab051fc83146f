import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSwitch } from '@/components/auth/language-switch';
import { DeleteAccountRow } from '@/components/deletion/delete-account-row';
import { DeleteBusinessRow } from '@/components/deletion/delete-business-row';
import { LeaveBusinessRow } from '@/components/deletion/leave-business-row';
import { ScrollScreen } from '@/components/layout';
import { PasswordRow } from '@/components/pins/password-row';
import { PrinterCard } from '@/components/settings/printer-card';
import { RecoveryCodeRow } from '@/components/settings/recovery-code-row';
import { SignOutRow } from '@/components/settings/sign-out-row';
import { Card, Icon, ListRow, RowGroup } from '@/components/ui';
import type { DetailProps } from '@/navigation/types';
import { useMembers, useProducts } from '@/stores/records';
import { useCan, useSession } from '@/stores/session';

export function SettingsScreen({ navigation }: DetailProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const isOwner = useCan('manageBusiness');
  const byPin = useSession((session) => session.byPin);
  const [members, products] = [useMembers(), useProducts()];
  const hasStaff = !isOwner || members.length > 1;
  const looksEmpty = !hasStaff && products.length === 0;
  const [showsSecurity, setShowsSecurity] = useState(false);
  return (
    <ScrollScreen title={t('settings.title')}>
      {isOwner && (
        <RowGroup>
          <ListRow
            icon="storefront-outline"
            title={t('settings.profile.title')}
            subtitle={t('settings.profile.help')}
            onPress={() => navigation.navigate('BusinessProfile')}
          />
          <ListRow
            icon="calculator-outline"
            tone="good"
            title={t('sales.settings.title')}
            subtitle={t('sales.settings.help')}
            onPress={() => navigation.navigate('SellingSettings')}
          />
          {hasStaff && (
            <ListRow
              icon="shield-checkmark-outline"
              tone="warn"
              title={t('pins.list.title')}
              subtitle={t('pins.list.help')}
              onPress={() => navigation.navigate('Approvals')}
            />
          )}
        </RowGroup>
      )}
      <PrinterCard />
      <Card icon="language-outline" iconTone="good" title={t('common.language')}>
        <LanguageSwitch />
      </Card>
      {byPin ? (
        <RowGroup title={t('settings.account')}>
          <PasswordRow />
          <SignOutRow />
        </RowGroup>
      ) : (
        <RowGroup title={t('settings.account')}>
          {hasStaff && (
            <ListRow
              icon="keypad-outline"
              title={t('pins.own.title')}
              subtitle={t('pins.own.help')}
              onPress={() => navigation.navigate('Pin')}
            />
          )}
          {!showsSecurity && (
            <ListRow
              icon="lock-closed-outline"
              title={t(`settings.security.${isOwner ? 'owner' : 'staff'}`)}
              trailing={<Icon name="chevron-down" size={18} color="ink-faint" />}
              onPress={() => setShowsSecurity(true)}
            />
          )}
          {showsSecurity && (
            <ListRow
              icon="lock-closed-outline"
              title={t('settings.password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
          {showsSecurity && <RecoveryCodeRow />}
          {showsSecurity && isOwner && (
            <ListRow
              icon="phone-portrait-outline"
              tone="accent"
              title={t('pins.devices.title')}
              subtitle={t('pins.devices.help')}
              onPress={() => navigation.navigate('Devices')}
            />
          )}
          <SignOutRow />
          {looksEmpty && <LeaveBusinessRow />}
          {isOwner ? <DeleteBusinessRow /> : <DeleteAccountRow />}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

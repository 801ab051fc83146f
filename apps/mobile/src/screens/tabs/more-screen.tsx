import { can, type Permission } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout';
import { PasswordRow } from '@/components/pins/password-row';
import { Badge, ListRow, RowGroup, Thumbnail, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useTracksStock } from '@/hooks/stock/use-tracks-stock';
import { useAppNavigation } from '@/navigation/hooks';
import type { DetailParams } from '@/navigation/types';
import { useContacts } from '@/stores/records';
import { useBusiness, useMe, useSession } from '@/stores/session';
import { useHasShifts } from '@/stores/shifts';

interface Entry {
  route: keyof DetailParams;
  icon: IconName;
  tone: Tone;
  needs?: Permission;
}

const GROUPS = [
  {
    name: 'shop',
    entries: [
      { route: 'Transactions', icon: 'receipt-outline', tone: 'primary' },
      { route: 'Stock', icon: 'layers-outline', tone: 'good' },
      { route: 'Purchases', icon: 'document-text-outline', tone: 'primary', needs: 'seeBooks' },
      { route: 'Bundles', icon: 'gift-outline', tone: 'accent' },
    ],
  },
  {
    name: 'money',
    entries: [
      { route: 'Money', icon: 'cash-outline', tone: 'good', needs: 'seeBooks' },
      { route: 'Debts', icon: 'book-outline', tone: 'primary' },
      { route: 'Expenses', icon: 'wallet-outline', tone: 'warn', needs: 'seeBooks' },
    ],
  },
  {
    name: 'team',
    entries: [
      { route: 'Drawer', icon: 'lock-open-outline', tone: 'warn' },
      { route: 'Attendance', icon: 'time-outline', tone: 'good' },
      { route: 'Employees', icon: 'people-outline', tone: 'accent', needs: 'manageBusiness' },
    ],
  },
  {
    name: 'app',
    entries: [
      { route: 'SyncReview', icon: 'cloud-upload-outline', tone: 'primary' },
      { route: 'Settings', icon: 'settings-outline', tone: 'neutral' },
    ],
  },
] as const satisfies readonly { name: string; entries: readonly Entry[] }[];

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { displayName, role } = useMe();
  const business = useBusiness();
  const tracksStock = useTracksStock();
  // These show once the shop has a use for them.
  const isInUse: Partial<Record<Entry['route'], boolean>> = {
    Stock: tracksStock,
    Purchases: tracksStock,
    Debts: useContacts().length > 0,
    Drawer: useHasShifts(),
  };
  const byPin = useSession((session) => session.byPin);
  const isAllowed = ({ route, needs }: Entry): boolean =>
    (!needs || can(role, needs)) && (isInUse[route] ?? true);
  const groups = GROUPS.map(({ name, entries }) => ({
    name,
    entries: [...entries].filter(isAllowed),
  })).filter(({ entries }) => entries.length > 0);

  return (
    <ScrollScreen title={t('common.tabs.More')}>
      <RowGroup>
        <ListRow
          leading={<Thumbnail round name={displayName} />}
          title={displayName}
          subtitle={business.name}
          value={<Badge tone="primary" label={t(byPin ? 'pins.byPin' : `common.roles.${role}`)} />}
        />
        {byPin && <PasswordRow />}
      </RowGroup>
      {groups.map(({ name, entries }) => (
        <RowGroup key={name} title={t(`common.more.${name}`)}>
          {entries.map(({ route, icon, tone }) => (
            <ListRow
              key={route}
              icon={icon}
              tone={tone}
              title={t(`common.more.${route}.title`)}
              subtitle={t(`common.more.${route}.help`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowGroup>
      ))}
    </ScrollScreen>
  );
}

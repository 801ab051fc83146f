import { can, type Check, type CheckFacts, type ItemKind } from '@cashier/core';
import type { Navigation, Wording, Words } from '@/components/checks/wording';
import { describeFailure } from '@/language/describe-error';
import { device } from '@/stores/device';

type SyncCheck = 'dateUnknown' | 'serverClock' | 'rescued' | 'standIn' | 'restored' | 'notRestored';
type ItemFacts = { facts: CheckFacts<'dateUnknown'> };

const ofItem: Pick<Wording<ItemFacts>, 'name' | 'fix'> = {
  name: ({ facts }: ItemFacts, { t, memberName }: Words) =>
    `${facts.number ?? t(`sync.kinds.${facts.itemKind as ItemKind}`)} · ${memberName(facts.memberId)}`,
  fix: ({ facts: { saleId } }, navigation) =>
    saleId
      ? navigation.navigate('SaleDetail', { saleId })
      : navigation.navigate('Tabs', { screen: 'Reports' }),
};

/** On its form, or for a role that may not edit it, where it is shown. */
function openStandIn(
  { facts: { itemKind, recordId: id } }: Check<'standIn'>,
  navigation: Navigation,
): void {
  const role = device.session.getState().member?.role ?? 'cashier';
  const editsCatalog = can(role, 'editCatalog');
  switch (itemKind) {
    case 'product.save':
      return navigation.navigate(editsCatalog ? 'ProductForm' : 'ProductDetail', { productId: id });
    case 'bundle.save':
      if (editsCatalog) return navigation.navigate('BundleForm', { bundleId: id });
      return navigation.navigate('Bundles');
    case 'account.save': {
      const screen = can(role, 'editMoneyAccounts') ? 'MoneyAccountForm' : 'MoneyAccount';
      return navigation.navigate(screen, { accountId: id });
    }
    default:
      return navigation.navigate('ContactForm', { kind: 'customer', contactId: id });
  }
}

/** The things to check that syncing finds. */
export const syncCheckWordings: { [Kind in SyncCheck]: Wording<Check<Kind>> } = {
  dateUnknown: {
    ...ofItem,
    icon: 'calendar-outline',
    detail: ({ at }, { t, format }) =>
      t('checks.kinds.dateUnknown.detail', { time: format.dateTime(at) }),
  },
  rescued: {
    ...ofItem,
    icon: 'help-buoy-outline',
    detail: ({ at, facts }, { t, format, memberName }) =>
      t('checks.kinds.rescued.detail', {
        time: format.dateTime(at),
        name: memberName(facts.rescuedBy),
      }),
  },
  standIn: {
    icon: 'help-circle-outline',
    name: ({ facts }) => facts.name,
    detail: ({ at, facts }, { t, format }) =>
      t('checks.kinds.standIn.detail', {
        kind: t(`sync.kinds.${facts.itemKind as ItemKind}`),
        date: format.date(format.dayOf(at)),
      }),
    fix: openStandIn,
  },
  restored: {
    icon: 'server-outline',
    name: ({ at }, { format }) => format.dateTime(at),
    detail: ({ facts: { backupAt, broughtBack, silentDevices } }, { t, format }) =>
      [
        backupAt && t('checks.kinds.restored.backup', { time: format.dateTime(backupAt) }),
        t('checks.kinds.restored.broughtBack', { count: broughtBack }),
        silentDevices.length > 0 &&
          t('checks.kinds.restored.silent', { prefixes: silentDevices.join(', ') }),
      ]
        .filter(Boolean)
        .join(' '),
    fix: (_, navigation) => navigation.navigate('Transactions'),
  },
  notRestored: {
    name: ofItem.name,
    icon: 'alert-circle-outline',
    detail: ({ at, facts }, { t, format }) =>
      `${format.dateTime(at)} · ${describeFailure(facts.failure, t)}`,
    fix: (_, navigation) => navigation.navigate('Tabs', { screen: 'Home' }),
  },
  serverClock: {
    icon: 'time-outline',
    name: ({ at }, { format }) => format.date(format.dayOf(at)),
    detail: ({ facts }, { t, format }) =>
      t('checks.kinds.serverClock.detail', { date: format.date(format.dayOf(facts.serverTime)) }),
    fix: (_, navigation) => navigation.navigate('SyncReview'),
  },
};

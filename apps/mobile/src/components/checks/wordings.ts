import type { Check, CheckKind } from '@cashier/core';
import { shiftCheckWordings } from '@/components/shifts/check-wordings';
import { syncCheckWordings } from '@/components/sync/check-wordings';
import { chargesText } from '@/services/sales/charges-text';
import { records } from '@/stores/records';
import type { Navigation, Wording, Words } from './wording';

const ofSale = {
  name: ({ facts }: { facts: { number: string; memberId: string } }, { memberName }: Words) =>
    `${facts.number} · ${memberName(facts.memberId)}`,
  fix: ({ facts }: { facts: { saleId: string } }, navigation: Navigation) =>
    navigation.navigate('SaleDetail', { saleId: facts.saleId }),
};

const itsName = ({ facts }: { facts: { name: string } }): string => facts.name;

const WORDINGS: { [Kind in CheckKind]: Wording<Check<Kind>> } = {
  noCost: {
    icon: 'help-circle-outline',
    name: itsName,
    detail: (_, { t }) => t('checks.kinds.noCost.detail'),
    fix: ({ facts: { itemId } }, navigation) => navigation.navigate('FillCosts', { itemId }),
  },
  belowCost: {
    icon: 'trending-down',
    name: itsName,
    detail: ({ facts }, { t, format }) =>
      t('checks.kinds.belowCost.detail', {
        month: format.date(facts.from, 'month'),
        sales: format.money(facts.sales),
        cost: format.money(facts.cogs),
      }),
    fix({ facts: { itemId } }, navigation) {
      if (records.bundles.get(itemId)) navigation.navigate('Bundles');
      else navigation.navigate('ProductDetail', { productId: itemId });
    },
  },
  belowZero: {
    icon: 'remove-circle-outline',
    name: itsName,
    detail: ({ facts }, { t, format }) =>
      t('checks.kinds.belowZero.detail', {
        qty: format.quantity(facts.qty, records.products.get(facts.productId)?.unit),
      }),
    fix: ({ facts: { productId } }, navigation) => navigation.navigate('StockIn', { productId }),
  },
  oddDelivery: {
    icon: 'download-outline',
    name: itsName,
    detail: ({ at, facts }, { t, format }) =>
      t(`checks.kinds.oddDelivery.${facts.against}`, {
        date: format.date(format.dayOf(at), 'short'),
        qty: format.quantity(facts.qty, records.products.get(facts.productId)?.unit),
        paid: format.money(facts.paid),
        expected: format.money(facts.expected),
      }),
    fix: ({ facts: { recordId } }, navigation) =>
      navigation.navigate('StockRecord', { id: recordId }),
  },
  salePrice: {
    ...ofSale,
    icon: 'pricetag-outline',
    detail: ({ facts }, { t, format }) =>
      facts.lines
        .map(({ name, unitPrice, listed }) =>
          t('checks.kinds.salePrice.detail', {
            name,
            price: format.money(unitPrice),
            listed: format.money(listed),
          }),
        )
        .join('\n'),
  },
  saleDiscount: {
    ...ofSale,
    icon: 'pricetags-outline',
    detail: ({ facts }, { t, format }) =>
      t('pins.approve.discount', {
        discount: format.money(facts.discount),
        subtotal: format.money(facts.subtotal),
        limit: format.percent(facts.limitPct),
      }),
  },
  saleTax: {
    ...ofSale,
    icon: 'calculator-outline',
    detail: ({ facts }, words) =>
      words.t('checks.kinds.saleTax.detail', {
        charged: chargesText(facts.charged, words),
        listed: chargesText(facts.listed, words),
      }),
  },
  saleLate: {
    ...ofSale,
    icon: 'time-outline',
    detail: ({ at, facts }, { t, format }) =>
      t('checks.kinds.saleLate.detail', {
        date: format.date(format.dayOf(at)),
        arrived: format.date(format.dayOf(facts.receivedAt)),
      }),
  },
  ...shiftCheckWordings,
  ...syncCheckWordings,
};

export const wordingOf = (kind: CheckKind): Wording<Check> => WORDINGS[kind] as Wording<Check>;

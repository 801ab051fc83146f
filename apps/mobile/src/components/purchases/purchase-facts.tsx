import {
  negateMoney,
  purchaseTotal,
  asQuantityOf,
  stockUnit,
  totalOf,
  type Purchase,
  type PurchaseLine,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import { pricedUnit } from '@/services/stock/delivery-lines';
import { useProduct } from '@/stores/records';

function Line({ productId, qty, totalCost, typedAs }: PurchaseLine): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { name = '', unit = '' } = useProduct(productId) ?? {};
  const typedIn = typedAs?.unit ?? stockUnit(unit);
  const amount = typedAs?.cost === undefined ? undefined : format.money(typedAs.cost);
  const notes = [
    format.quantity(asQuantityOf(typedIn, qty), typedIn.name),
    amount && t('catalog.perUnit', { amount, unit: pricedUnit(typedIn, unit).name }),
  ];
  return (
    <FigureRow
      label={name}
      note={notes.filter(Boolean).join(' · ')}
      value={format.money(totalCost)}
      onPress={() => navigation.navigate('StockHistory', { productId })}
    />
  );
}

/** An invoice as it was entered. */
export function PurchaseFacts({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { lines, discount, freight } = purchase;
  return (
    <Card className="gap-2">
      {lines.map((line, index) => (
        <Line key={index} {...line} />
      ))}
      <Divider />
      {discount || freight ? (
        <FigureRow label={t('purchases.subtotal')} value={money(totalOf(lines, 'totalCost'))} />
      ) : null}
      {discount ? (
        <FigureRow label={t('purchases.discount')} value={money(negateMoney(discount))} />
      ) : null}
      {freight ? <FigureRow label={t('purchases.freight')} value={money(freight)} /> : null}
      <FigureRow strong label={t('purchases.total')} value={money(purchaseTotal(purchase))} />
    </Card>
  );
}

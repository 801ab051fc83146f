import {
  addMoney,
  lineSales,
  negateMoney,
  NO_MONEY,
  sharePercent,
  standingRefunds,
  subtractMoney,
  type Sale,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

/** The costs that the server froze when it recorded the sale, and what corrections have added. */
export function SaleProfitCard({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cogs, costCorrection = NO_MONEY, lines, service, rounding } = sale;
  const heading = {
    icon: 'trending-up',
    iconTone: 'good',
    title: t('sales.detail.profit'),
    subtitle:
      sale.status === 'voided'
        ? t('sales.detail.profitVoided')
        : standingRefunds(sale).length > 0
          ? t('sales.detail.beforeRefunds')
          : undefined,
  } as const;
  if (cogs === undefined) {
    return (
      <Card {...heading}>
        <Text variant="small" tone="second">
          {t('sales.detail.notCosted')}
        </Text>
      </Card>
    );
  }

  const sold = lineSales(sale);
  const sales = subtractMoney(sale.total, sale.tax);
  const profit = subtractMoney(sales, addMoney(cogs, costCorrection));
  // With no cost, each line's profit is its amount on the receipt.
  const hasCost = cogs !== 0 || costCorrection !== 0;
  const isItemised = (lines.length > 1 && hasCost) || service > 0 || rounding !== 0;
  const margin = sharePercent(profit, sales);
  return (
    <Card {...heading} testID="sale-profit">
      {isItemised &&
        lines.map(({ id, name, ...line }, index) => {
          const lineCost = addMoney(line.lineCost ?? NO_MONEY, line.costCorrection ?? NO_MONEY);
          const amount = sold[index] ?? NO_MONEY;
          return (
            <FigureRow
              key={id}
              label={name}
              note={t('sales.detail.lineCost', {
                sales: format.money(amount),
                cost: format.money(lineCost),
              })}
              value={format.money(subtractMoney(amount, lineCost))}
              tone={amount < lineCost ? 'bad' : undefined}
            />
          );
        })}
      {service > 0 && (
        <FigureRow
          label={t('sales.service', { rate: format.percent(sale.servicePct) })}
          value={format.money(service)}
        />
      )}
      {rounding !== 0 && <FigureRow label={t('sales.rounding')} value={format.money(rounding)} />}
      {isItemised && <Divider />}
      <FigureRow
        label={t(sale.tax > 0 ? 'sales.detail.sales' : 'sales.detail.untaxedSales')}
        value={format.money(sales)}
      />
      <FigureRow label={t('sales.detail.cogs')} value={format.money(negateMoney(cogs))} />
      {costCorrection !== 0 && (
        <FigureRow
          label={t('sales.detail.correction')}
          value={format.money(negateMoney(costCorrection))}
        />
      )}
      <FigureRow
        strong
        label={t('sales.detail.grossProfit')}
        note={
          margin === null
            ? undefined
            : t('sales.detail.margin', { percent: format.percent(margin) })
        }
        value={format.money(profit)}
        tone={profit < 0 ? 'bad' : 'good'}
      />
    </Card>
  );
}

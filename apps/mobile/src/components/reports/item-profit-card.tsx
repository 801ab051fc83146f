import { ITEM_COLUMNS, ITEM_TERMS, itemAmount, sharePercent, type ItemSales } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Beside, Card, roomFor, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useIsCramped } from '@/hooks/ui/use-is-cramped';

/** A cramped screen leaves out the currency. Long amounts push the next column to a line of its own. */
export function ItemColumns({
  figures,
}: {
  figures: Pick<ItemSales, 'sales' | 'cogs'>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {ITEM_TERMS.map((term) => {
        const amount = itemAmount(figures, term);
        const isProfit = term === 'grossProfit';
        return (
          <View key={term} className="min-w-[30%] grow">
            <Text variant="caption" tone="faint">
              {t(`reports.names.${ITEM_COLUMNS[term].name}`)}
            </Text>
            <Text
              tabular
              variant="small"
              weight="semibold"
              tone={isProfit ? (amount < 0 ? 'bad' : 'good') : 'main'}
            >
              {isCramped ? format.amount(amount) : format.money(amount)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function ItemProfitCard({
  item,
  onPress,
}: {
  item: ItemSales;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const margin = sharePercent(itemAmount(item, 'grossProfit'), item.sales);
  const badge =
    item.uncosted > 0 ? (
      <Badge tone="warn" label={t('reports.items.noCost')} />
    ) : (
      margin !== null && (
        <Badge
          tone={margin < 0 ? 'bad' : 'good'}
          label={t('reports.margin', { percent: format.percent(margin) })}
        />
      )
    );
  return (
    <Card onPress={onPress}>
      <Beside room={roomFor(item.name, 16)} end={badge}>
        <Text weight="medium" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="small" tone="faint">
          {t('reports.items.sold', { qty: format.quantity(item.qty) })}
        </Text>
      </Beside>
      <ItemColumns figures={item} />
    </Card>
  );
}

import { ingredientsOf, ONE_UNIT, type Product, type Quantity } from '@cashier/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/language/use-format';
import { records } from '@/stores/records';

const MOST_NAMED = 3;

/** Says how a product's quantities would read in another unit; undefined if none depends on it. */
export function useUnitChange(saved: Product | undefined): (unit: string) => string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  return (unit) => {
    if (!saved || !unit || unit === saved.unit) return undefined;
    const reading = (name: string, qty: Quantity): string =>
      `${name}: ${format.quantity(qty, saved.unit)} → ${format.quantity(qty, unit)}`;
    const users = [
      ...records.products.list().map((user) => ({ name: user.name, items: ingredientsOf(user) })),
      ...records.bundles.list(),
    ];
    const readings = [
      ...(saved.hasMoves ? [reading(t('stock.title'), saved.stockQty)] : []),
      ...(saved.wasSold && !saved.hasMoves ? [reading(t('stock.moves.sale'), ONE_UNIT)] : []),
      ...users.flatMap(({ name, items }) =>
        items
          .filter(({ productId }) => productId === saved.id)
          .map(({ qty }) => reading(name, qty)),
      ),
      ...saved.packs.map(({ name, unitSize }) => reading(name, unitSize)),
    ];
    if (readings.length === 0) return undefined;
    const more = readings.length - MOST_NAMED;
    const rest = more > 0 ? [t('stock.result.more', { count: more })] : [];
    return [t('catalog.unitChange.message'), ...readings.slice(0, MOST_NAMED), ...rest].join('\n');
  };
}

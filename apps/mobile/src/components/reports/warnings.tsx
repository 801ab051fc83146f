import { subtractMoney, type Report } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, List, ListRow, Sheet, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import { records } from '@/stores/records';
import { useCan } from '@/stores/session';
import { useOpenFigure } from './use-open-figure';

const KINDS = ['belowCost', 'withoutCost', 'belowZero'] as const;
type Kind = (typeof KINDS)[number];

const LOOKS: Record<Kind, { icon: IconName; tone: Tone }> = {
  belowCost: { icon: 'trending-down', tone: 'bad' },
  withoutCost: { icon: 'help-circle-outline', tone: 'warn' },
  belowZero: { icon: 'remove-circle-outline', tone: 'warn' },
};

interface SheetProps {
  report: Report;
  kind: Kind;
  onClose: () => void;
}

function RemedySheet({ report, kind, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const openFigure = useOpenFigure(report);
  const needsOwner = !useCan('editCatalog') && kind !== 'belowZero';

  function remedy(id: string): void {
    onClose();
    if (kind === 'belowZero') navigation.navigate('StockIn', { productId: id });
    else if (needsOwner) openFigure({ of: 'sales', term: 'grossProfit', itemId: id });
    else if (records.bundles.get(id)) navigation.navigate('BundleForm', { bundleId: id });
    else navigation.navigate('ProductForm', { productId: id });
  }

  function detailOf(item: Report[Kind][number]): string {
    if (!('sales' in item)) {
      return t('reports.warnings.belowZero.detail', {
        qty: format.quantity(item.qty, records.products.get(item.id)?.unit),
      });
    }
    const amount = kind === 'belowCost' ? subtractMoney(item.cogs, item.sales) : item.sales;
    return t(`reports.warnings.${kind}.detail`, {
      qty: format.quantity(item.qty),
      amount: format.money(amount),
    });
  }

  return (
    <Sheet
      visible
      scroll={false}
      title={t(`reports.warnings.${kind}.title`, { count: report[kind].length })}
      onClose={onClose}
    >
      <List<Report[Kind][number]>
        items={report[kind]}
        keyOf={({ id }) => id}
        header={
          <Text variant="small" tone="second">
            {t(`reports.warnings.${kind}.advice`)}
            {needsOwner && ` ${t('reports.warnings.askOwner')}`}
          </Text>
        }
        renderItem={(item) => (
          <Card flush className="border border-line">
            <ListRow title={item.name} subtitle={detailOf(item)} onPress={() => remedy(item.id)}>
              <Text variant="small" weight="semibold" tone="primary">
                {t(needsOwner ? 'reports.warnings.seeSales' : `reports.warnings.${kind}.remedy`)}
              </Text>
            </ListRow>
          </Card>
        )}
      />
    </Sheet>
  );
}

/** What an owner would miss in the totals, each leading to where it is put right. */
export function Warnings({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Kind>();
  const found = KINDS.filter((kind) => report[kind].length > 0);
  if (found.length === 0) return null;
  return (
    <Card flush edge="warn" testID="warnings" title={t('reports.warnings.title')}>
      {found.map((kind) => (
        <ListRow
          key={kind}
          {...LOOKS[kind]}
          title={t(`reports.warnings.${kind}.title`, { count: report[kind].length })}
          onPress={() => setOpen(kind)}
        >
          <Text variant="small" tone="faint" numberOfLines={1}>
            {report[kind]
              .slice(0, 5)
              .map(({ name }) => name)
              .join(', ')}
          </Text>
        </ListRow>
      ))}
      {open && <RemedySheet report={report} kind={open} onClose={() => setOpen(undefined)} />}
    </Card>
  );
}

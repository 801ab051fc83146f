import { productKind, purchaseCostAt, stockWorth, type Product } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { typedItems } from '@/components/catalog/component-lines';
import { QuantityField } from '@/components/form';
import { Banner, Card, confirm, SwitchRow } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useFormat } from '@/hooks/language/use-format';
import { recipeOf } from '@/services/catalog/edits';
import { stockOf } from '@/services/stock/history';
import { useDraftForm, useTypedPacks } from './draft';
import { FreeServiceBanner, useIsProposedFree } from './free-service';

const DIRTY = { shouldDirty: true };

function TrackingSwitch({ saved }: { saved: Product | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const costText = useCostText();
  const { control, getValues, setValue } = useDraftForm();
  const trackStock = useWatch({ control, name: 'trackStock' });
  const [replaced, setReplaced] = useState<ReturnType<typeof purchaseCostAt>>();

  function track(): void {
    setValue('trackStock', true, DIRTY);
    if (!replaced) return;
    setValue('purchaseCost', replaced.purchaseCost, DIRTY);
    setValue('perQty', replaced.perQty, DIRTY);
    setReplaced(undefined);
  }

  async function untrack(): Promise<void> {
    if (!saved?.trackStock) return setValue('trackStock', false, DIRTY);
    const stock = stockOf(saved);
    const proposes = saved.hasReceived && stock.average > 0 && getValues('items').length === 0;
    const lines = [
      stock.qty !== 0 &&
        t('catalog.form.untrack.message', {
          qty: format.quantity(stock.qty, saved.unit),
          worth: format.money(stockWorth(stock)),
        }),
      proposes &&
        t('catalog.form.untrack.cost', { cost: costText.perUnit(stock.average, saved.unit) }),
    ].filter(Boolean);
    const question = {
      tone: 'warn',
      title: t('catalog.form.untrack.title'),
      message: lines.join('\n\n'),
      confirmLabel: t('catalog.form.untrack.confirm'),
    } as const;
    if (lines.length > 0 && !(await confirm(question))) return;
    setValue('trackStock', false, DIRTY);
    if (!proposes) return;
    const { purchaseCost, perQty } = getValues();
    setReplaced({ purchaseCost, perQty } as ReturnType<typeof purchaseCostAt>);
    const proposed = purchaseCostAt(stock.average, saved.unit);
    setValue('purchaseCost', proposed.purchaseCost, DIRTY);
    setValue('perQty', proposed.perQty, DIRTY);
  }

  return (
    <SwitchRow
      label={t('catalog.form.trackStock')}
      value={trackStock}
      onChange={(isOn) => void (isOn ? track() : untrack())}
    />
  );
}

export function StockCard({ saved }: { saved: Product | undefined }): ReactElement {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const [trackStock, unit, lines] = useWatch({ control, name: ['trackStock', 'unit', 'items'] });
  const packs = useTypedPacks();
  const isProposedFree = useIsProposedFree();
  const kind = productKind({ trackStock, recipe: recipeOf(typedItems(lines)) });
  return (
    <Card icon="layers-outline" iconTone="warn" title={t('stock.title')}>
      <TrackingSwitch saved={saved} />
      {isProposedFree && !saved ? (
        <FreeServiceBanner />
      ) : (
        <Banner
          title={t(`catalog.kinds.${kind}.name`)}
          message={t(`catalog.kinds.${kind}.meaning`)}
        />
      )}
      {trackStock && !saved?.hasMoves && (
        <QuantityField
          emptyIsZero
          control={control}
          name="openingQty"
          unit={unit}
          packs={packs}
          label={t('stock.moves.opening')}
          hint={t('catalog.form.openingHint')}
        />
      )}
      {trackStock && (
        <QuantityField
          emptyIsZero
          control={control}
          name="lowStockAt"
          unit={unit}
          label={t('catalog.form.lowStockAt')}
          hint={t('catalog.form.lowStockHint')}
        />
      )}
    </Card>
  );
}

import {
  NO_MONEY,
  payloadOf,
  previewOf,
  purchasedGoods,
  totalOf,
  type StockEntry,
  type StockRecord,
} from '@cashier/core';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '@/components/form';
import { purchaseForm } from '@/components/purchases/form';
import { InvoiceCard } from '@/components/purchases/invoice-card';
import { PurchaseLines } from '@/components/purchases/purchase-lines';
import { TotalsCard } from '@/components/purchases/totals-card';
import { EntryForm, useEntryDefaults } from '@/components/stock/entry-form';
import { StockChanges } from '@/components/stock/stock-changes';
import { Banner, Card, confirm } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useDeliveryCheck } from '@/hooks/stock/use-delivery-check';
import { useStockEntry } from '@/hooks/stock/use-stock-entry';
import type { DetailProps } from '@/navigation/types';
import { deliveryLine } from '@/services/stock/delivery-lines';
import { purchaseOf, purchaseValuesOf, type PurchaseValues } from '@/services/stock/purchase-form';
import { rememberPaidFrom, usualPaidFrom } from '@/stores/money-habits';
import { submit } from '@/stores/outbox';
import { keepDraft, usePurchaseDraft, type PurchaseDraft } from '@/stores/purchase-draft';

const kind = 'stock.purchase';

const entryOf = (values: PurchaseValues): StockEntry => ({ kind, payload: purchaseOf(values) });

async function savePrices({ lines }: PurchaseValues): Promise<void> {
  for (const { productId: id, newPrice: price } of lines) {
    if (price) await submit('product.save', { id, price });
  }
}

interface PurchaseFormProps {
  corrected: StockRecord | undefined;
  onStartAgain: () => void;
}

function PurchaseForm({ corrected, onStartAgain }: PurchaseFormProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const checkCosts = useDeliveryCheck();
  const [begun] = useState(() => (corrected ? null : usePurchaseDraft.getState().draft));
  const form = useZodForm(purchaseForm, {
    ...purchaseValuesOf(payloadOf(corrected, kind) ?? { paidFrom: usualPaidFrom() }),
    ...useEntryDefaults(corrected),
    ...begun,
  });
  const typed = useWatch({ control: form.control }) as PurchaseValues & { date: string };
  const [isSaved, setSaved] = useState(false);

  useEffect(() => {
    if (corrected || isSaved) return;
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const isBegun = values.lines.length > 0 || values.supplierId || values.reference;
        keepDraft(isBegun ? (JSON.parse(JSON.stringify(values)) as PurchaseDraft) : null);
      },
    });
  }, [form, corrected, isSaved]);

  const lines = typed.lines.filter((line) => deliveryLine.safeParse(line).success);
  const extras = { discount: typed.discount ?? NO_MONEY, freight: typed.freight ?? NO_MONEY };
  const purchase = previewOf(() =>
    lines[0] ? purchaseOf({ ...typed, ...extras, lines }) : undefined,
  );
  const goods = (purchase && previewOf(() => purchasedGoods(purchase))) ?? [];
  const entry = purchase && ({ kind, payload: purchase } as const);
  const plan = useStockEntry({ kind, entry, date: typed.date, corrected });

  function mayRecord(values: PurchaseValues): Promise<boolean> {
    const prices = new Map(values.lines.map(({ productId, newPrice }) => [productId, newPrice]));
    return checkCosts(purchasedGoods(purchaseOf(values)), plan.results, prices);
  }

  async function finish(values: PurchaseValues): Promise<void> {
    setSaved(true);
    if (!corrected) keepDraft(null);
    rememberPaidFrom(values.paidFrom);
    await savePrices(values);
  }

  return (
    <FormProvider {...form}>
      <EntryForm
        title={t(corrected ? 'purchases.one' : 'purchases.new')}
        subtitle={
          goods[0] &&
          `${t('catalog.count', { count: goods.length })} · ${money(totalOf(goods, 'value'))}`
        }
        isKept={!corrected}
        onSaved={finish}
        {...{ form, kind, corrected, plan, entryOf, mayRecord }}
        result={
          plan.results && (
            <Card edge="primary" title={t('stock.result.qty')}>
              <StockChanges results={plan.results} />
            </Card>
          )
        }
      >
        {begun && (
          <Banner
            icon="document-text-outline"
            message={t('purchases.draft.kept')}
            action={{ label: t('purchases.draft.discard'), onPress: onStartAgain }}
          />
        )}
        <InvoiceCard />
        <PurchaseLines goods={goods} results={plan.results} />
        <TotalsCard purchase={purchase} />
      </EntryForm>
    </FormProvider>
  );
}

export function PurchaseScreen({ route }: DetailProps<'Purchase'>): ReactElement {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(0);

  async function startAgain(): Promise<void> {
    const title = t('purchases.draft.ask');
    if (!(await confirm({ tone: 'bad', title, confirmLabel: t('common.discard.confirm') }))) return;
    keepDraft(null);
    setAttempt(attempt + 1);
  }

  return (
    <PurchaseForm key={attempt} corrected={route.params?.corrected} onStartAgain={startAgain} />
  );
}

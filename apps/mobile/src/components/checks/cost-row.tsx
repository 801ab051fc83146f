import {
  checkIdOf,
  costedQty,
  currencyDigits,
  currencySymbol,
  marginAtCost,
  needsDeliveryCorrected,
  parseMoney,
  type MissingCost,
  type Money,
  type Product,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Badge, Beside, BesideField, Button, Card, FieldError, Input, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAction } from '@/hooks/ui/use-action';
import { useIsCramped } from '@/hooks/ui/use-is-cramped';
import { describeFailure } from '@/language/describe-error';
import { useAppNavigation } from '@/navigation/hooks';
import { setMarks } from '@/stores/checks';
import { useBusiness } from '@/stores/session';
import type { TypedCosts } from './typed-costs';

const AMOUNT_ROOM = 104;

interface CostRowProps extends MissingCost {
  typed: TypedCosts;
  isFree: boolean;
  mayEdit: boolean;
  onNext: () => void;
}

function MarginBadge({ product, cost }: { product: Product; cost: Money }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const percent = marginAtCost(product, cost, business)?.percent ?? null;
  if (percent === null) return null;
  return (
    <Badge
      tone={percent > 0 ? 'good' : 'bad'}
      label={t('reports.margin', { percent: format.percent(percent) })}
    />
  );
}

export function CostRow({
  product,
  sales,
  typed,
  isFree,
  mayEdit,
  onNext,
}: CostRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, name, price, unit, sellable } = product;
  const costsByDelivery = needsDeliveryCorrected(product);
  const marking = useAction();
  const text = useStore(typed.store, (all) => all[id]?.text ?? '');
  const cost = text ? parseMoney(text, format.currency, format.language) : undefined;
  const amount = cost?.ok ? cost.value : undefined;
  const qty = costedQty(product);
  const freeLabel = t(isFree ? 'checks.undo' : 'checks.marks.free');
  const isCramped = useIsCramped();
  const heading = <Text weight="medium">{name}</Text>;

  const field = (
    <>
      {isFree && <Badge className="justify-end" icon="checkmark" label={t('checks.marked.free')} />}
      {!isFree && costsByDelivery && (
        <Button
          variant="tinted"
          size="small"
          label={t('checks.costs.correctDelivery')}
          onPress={() => navigation.navigate('StockHistory', { productId: id })}
        />
      )}
      {!isFree && !costsByDelivery && mayEdit && (
        <Input
          hideLabel
          ref={(input) => void typed.inputs.set(id, input)}
          label={t('checks.costs.costOf', { name })}
          prefix={currencySymbol(format.currency)}
          placeholder={
            product.purchaseCost ? format.amount(product.purchaseCost) : t('checks.costs.cost')
          }
          inputMode={currencyDigits(format.currency) === 0 ? 'numeric' : 'decimal'}
          enterKeyHint="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          aria-invalid={cost?.ok === false}
          value={text}
          restingText={amount === undefined ? undefined : format.amount(amount)}
          onChangeText={(next) => typed.type(product, next)}
          onSubmitEditing={onNext}
        />
      )}
    </>
  );
  const outcome = (
    <>
      {amount !== undefined && <MarginBadge product={product} cost={amount} />}
      {mayEdit && !cost && (
        <Button
          variant="quiet"
          size="small"
          className="-mr-3"
          label={freeLabel}
          aria-label={`${freeLabel}: ${name}`}
          onPress={() =>
            marking.run(() => setMarks([checkIdOf('noCost', id)], isFree ? null : 'free'))
          }
        />
      )}
    </>
  );

  return (
    <Card flush testID="cost-row" className="px-4 pb-1 pt-3">
      {isCramped && heading}
      <BesideField field={field}>
        {!isCramped && heading}
        <Text variant="small" tone="faint">
          {sellable
            ? `${format.money(price)} / ${unit}`
            : t(product.isIngredient ? 'catalog.ingredient' : 'catalog.notForSale')}
        </Text>
        {(qty !== 1 || !sellable) && (
          <Text variant="small" weight="medium" tone="primary">
            {t('checks.costs.costPer', { unit: qty === 1 ? unit : format.quantity(qty, unit) })}
          </Text>
        )}
      </BesideField>
      <Beside room={AMOUNT_ROOM} end={outcome} className="min-h-11 content-center pb-1">
        {cost?.ok === false ? (
          <FieldError>{describeFailure({ code: cost.problem, message: '' }, t)}</FieldError>
        ) : (
          <Text variant="small" tone={sales > 0 ? 'warn' : 'faint'}>
            {sales > 0 && t('checks.costs.sold', { amount: format.money(sales) })}
          </Text>
        )}
      </Beside>
    </Card>
  );
}

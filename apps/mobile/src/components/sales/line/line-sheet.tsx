import {
  billOf,
  choicesOf,
  EMPTY_CART,
  NO_TERMS,
  picksOf,
  previewOf,
  usualPicks,
  type CartLine,
  type ShelfItem,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MoneyField,
  QuantityField,
  TextField,
  useFocusOnOpen,
  useSubmit,
  useZodForm,
} from '@/components/form';
import { Banner, Box, Button, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { addToCart, replaceLine } from '@/stores/cart';
import { useCanWithApproval } from '@/stores/pins';
import { useShelf } from '@/stores/shelf';
import { tellOf } from '../cart/cart-actions';
import { ChoiceGroup } from './choice-group';
import { lineForm, lineOf } from './line-form';
import { UnitChoice } from './unit-choice';

interface LineSheetProps {
  item: ShelfItem;
  /** What the sheet starts from. */
  line: CartLine;
  isInCart?: boolean;
  onClose: () => void;
}

/** All that can be said of one line: its unit, choices, price, quantity and note. */
export function LineSheet({ item: opened, line, isInCart, onClose }: LineSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { byId } = useShelf();
  const mayChangePrice = useCanWithApproval('changePrice');
  const [item, setItem] = useState(opened);
  const product = byId.get(item.id) ?? item;
  const choices = choicesOf(item, byId);
  const [picks, setPicks] = useState(() =>
    isInCart ? picksOf(choices, line.addOnIds ?? []) : usualPicks(choices),
  );
  const proposed = (each: ShelfItem): number | null => (each.openPrice && each.price) || null;
  const start = { qty: line.qty, price: line.price ?? proposed(item), note: line.note ?? '' };
  const form = useZodForm(lineForm, start);
  const { control } = form;
  useFocusOnOpen(form.setFocus, item.openPrice && !isInCart ? 'price' : undefined);

  const isComplete = choices.every(({ min }, index) => (picks[index]?.length ?? 0) >= min);
  const { submit, error } = useSubmit(form, (values) => {
    if (!isComplete) return;
    const next = lineOf(item, values, picks);
    tellOf(isInCart ? replaceLine(line, next) : addToCart(next, next.qty));
    onClose();
  });

  const typed = lineForm.safeParse(useWatch({ control })).data;
  const lines = typed && previewOf(() => [lineOf(item, typed, picks)]);
  const bill = lines && billOf({ ...EMPTY_CART, lines }, byId, NO_TERMS);
  const action = t(isInCart ? 'common.save' : 'common.add');
  const footer = (
    <>
      {error && <Banner tone="bad" message={error} />}
      <Button
        size="large"
        label={bill && !bill.isTooLarge ? `${action} · ${format.money(bill.total)}` : action}
        disabled={!isComplete}
        onPress={submit}
      />
    </>
  );

  return (
    <Sheet visible overSheets title={item.name} footer={footer} onClose={onClose}>
      {product.packs.length > 0 && (
        <UnitChoice
          product={product}
          chosen={item}
          onChoose={(next) => {
            setItem(next);
            form.setValue('price', proposed(next));
          }}
        />
      )}
      {choices.map((choice, index) => (
        <ChoiceGroup
          key={index}
          choice={choice}
          picked={picks[index] ?? []}
          onChange={(picked) =>
            setPicks(choices.map((_, at) => (at === index ? picked : (picks[at] ?? []))))
          }
        />
      ))}
      <Box className="flex-row flex-wrap gap-3">
        {(item.openPrice || (isInCart && mayChangePrice)) && (
          <MoneyField
            selectTextOnFocus
            control={control}
            name="price"
            label={t(item.openPrice ? 'sales.line.price' : 'sales.line.otherPrice')}
            placeholder={item.openPrice ? undefined : format.amount(item.price)}
            onSubmitEditing={submit}
            className="min-w-36 flex-1"
          />
        )}
        <QuantityField
          selectTextOnFocus
          comesWhole
          control={control}
          name="qty"
          label={t('sales.cart.quantity')}
          unit={item.unit}
          onSubmitEditing={submit}
          className="min-w-32 flex-1"
        />
      </Box>
      <TextField
        control={control}
        name="note"
        label={t('sales.line.note')}
        placeholder={choices.length > 0 ? t('sales.line.noteExample') : undefined}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

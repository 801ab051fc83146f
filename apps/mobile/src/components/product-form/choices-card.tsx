import { LIMITS, NO_MONEY } from '@cashier/core';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Chip, ChipRow, FieldFrame } from '@/components/ui';
import { CHOICE_RULES, choiceValuesOf } from '@/services/catalog/choice-edits';
import { newId } from '@/stores/outbox';
import { records, useProductListings } from '@/stores/records';
import { ChoiceFields } from './choice-fields';
import { useDraftForm } from './draft';

const MOST_OFFERED = 8;

/** Other products' choices, since a café gives the same sizes to most of its drinks. */
function useReadyChoices(id: string, taken: readonly string[]) {
  const all = useProductListings().flatMap((product) =>
    product.id === id || product.archived ? [] : product.choices,
  );
  const distinct = new Map(all.map((choice) => [`${choice.name} ${choice.productIds}`, choice]));
  return [...distinct]
    .filter(([, { name }]) => !taken.includes(name))
    .slice(0, MOST_OFFERED)
    .map(([key, choice]) => ({ key, choice: choiceValuesOf(choice, records.products.get) }));
}

export function ChoicesCard({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'choices' });
  const names = useWatch({ control, name: 'choices' }).map(({ name }) => name);
  const ready = useReadyChoices(id, names);
  const isFull = fields.length >= LIMITS.choices;

  function add(): void {
    const options = [{ productId: newId(), name: '', price: NO_MONEY }];
    // Until the owner says otherwise, no customer has to take an add-on.
    append({ name: '', ...CHOICE_RULES.optional, options });
  }

  return (
    <Card
      icon="options-outline"
      iconTone="accent"
      title={t('catalog.choices.title')}
      subtitle={t('catalog.choices.subtitle')}
    >
      {fields.map((field, index) => (
        <ChoiceFields key={field.id} id={id} index={index} onRemove={() => remove(index)} />
      ))}
      {ready.length > 0 && !isFull && (
        <FieldFrame label={t('catalog.choices.reuse')}>
          <ChipRow wrap>
            {ready.map(({ key, choice }) => (
              <Chip
                key={key}
                icon="add"
                label={`${choice.name}: ${choice.options.map(({ name }) => name).join(', ')}`}
                onPress={() => append(choice, { shouldFocus: false })}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
      <Button
        variant="tinted"
        icon="add"
        label={t('catalog.choices.add')}
        disabled={isFull}
        onPress={add}
      />
    </Card>
  );
}

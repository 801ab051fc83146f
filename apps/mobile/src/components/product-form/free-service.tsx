import { checkIdOf, isLikelyFree, productKind, type BusinessType } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import type { ProductValues } from '@/services/catalog/edits';
import { setMarks } from '@/stores/checks';
import { useBusiness } from '@/stores/session';
import { makeupOfDraft, useDraftForm } from './draft';

/** Whether the form, if it is of a new product, proposes it as free. */
export function useIsProposedFree(): boolean {
  const { type } = useBusiness();
  return useWatch({
    control: useDraftForm().control,
    compute: (draft) => draft.sellable && isLikelyFree(type, makeupOfDraft(draft)),
  });
}

/** Says that a new service will be saved as free, and lets the owner say otherwise. */
export function FreeServiceBanner(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useDraftForm();
  const isUnknown = useWatch({ control, name: 'isCostUnknown' });
  return (
    <Banner
      title={t('catalog.kinds.service.name')}
      message={t(isUnknown ? 'catalog.free.toAsk' : 'catalog.free.message')}
      action={{
        label: t(isUnknown ? 'checks.marks.free' : 'catalog.free.unknown'),
        onPress: () => setValue('isCostUnknown', !isUnknown),
      }}
    />
  );
}

/** Marks a new service as its banner said, and unmarks one that turns out to be goods. */
export async function saveFreeMark(
  id: string,
  type: BusinessType,
  opened: ProductValues | undefined,
  values: ProductValues,
): Promise<void> {
  const ids = [checkIdOf('noCost', id)];
  const makeup = makeupOfDraft(values);
  if (opened) {
    const wasFree = isLikelyFree(type, makeupOfDraft(opened));
    if (wasFree && productKind(makeup) !== 'service') await setMarks(ids, null);
  } else if (values.sellable && !values.isCostUnknown && isLikelyFree(type, makeup)) {
    await setMarks(ids, 'free');
  }
}

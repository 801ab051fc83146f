import { currencyDigits, sampleBill, settle, toMoney, type BillTerms } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, PercentField, SwitchField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { ScaleCard } from '@/components/sales/settings/scale-card';
import {
  sellingForm,
  sellingSettingsOf,
  sellingValuesOf,
  type SellingValues,
} from '@/components/sales/settings/selling-form';
import { TotalRows } from '@/components/sales/total-rows';
import { Box, Card, SideBySide, Text, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import { changedFields } from '@/services/records/changed-fields';
import { submit } from '@/stores/outbox';
import { useBusiness, useReadOnly } from '@/stores/session';

const CASH_STEPS = { whole: [100, 500, 1000], withCents: [5, 10, 50, 100] };

function Example({ terms }: { terms: BillTerms }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const bill = sampleBill('', { ...terms, currency: format.currency });
  return (
    <Box className="gap-0.5 rounded bg-primary-tint p-3">
      <Text variant="small" weight="semibold" tone="primary">
        {t('sales.settings.example', { amount: format.money(bill.subtotal) })}
      </Text>
      <TotalRows totals={{ ...bill, ...settle(bill, { rest: { method: 'cash' } }) }} />
    </Box>
  );
}

export function SellingSettingsScreen({
  navigation,
}: DetailProps<'SellingSettings'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isReadOnly = useReadOnly();
  const [opened] = useState(sellingValuesOf(useBusiness()));
  const form = useZodForm(sellingForm, opened);
  const { control } = form;
  const typed = sellingForm.safeParse({ ...useWatch({ control }), hasScale: false }).data;
  const usualSteps = CASH_STEPS[currencyDigits(format.currency) === 0 ? 'whole' : 'withCents'];
  const steps = [...new Set([0, ...usualSteps, opened.cashStep])].map((value) => {
    return { value, label: value ? format.money(toMoney(value)) : t('sales.settings.noRounding') };
  });

  async function save(values: SellingValues): Promise<void> {
    await submit(
      'business.update',
      changedFields(sellingSettingsOf(opened), sellingSettingsOf(values)),
    );
    toast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('sales.settings.title')}
      form={form}
      submitDisabled={isReadOnly}
      onSubmit={save}
    >
      <Card
        icon="calculator-outline"
        iconTone="good"
        title={t('sales.settings.total')}
        subtitle={t('sales.settings.fromNow')}
      >
        <SideBySide room={104}>
          <PercentField
            emptyIsZero
            control={control}
            name="taxRatePct"
            label={t('sales.settings.tax')}
          />
          <PercentField
            emptyIsZero
            control={control}
            name="servicePct"
            label={t('sales.settings.service')}
          />
        </SideBySide>
        <SwitchField
          control={control}
          name="taxIncluded"
          label={t('sales.settings.taxIncluded')}
          hint={t('sales.settings.taxIncludedHint')}
        />
        <ChoiceField
          control={control}
          name="cashStep"
          label={t('sales.settings.cashStep')}
          options={steps}
        />
        {typed && <Example terms={typed} />}
      </Card>
      <Card>
        <SwitchField
          control={control}
          name="useShifts"
          label={t('shifts.setting')}
          hint={t('shifts.settingHint')}
        />
        <PercentField
          control={control}
          name="discountLimitPct"
          label={t('pins.limit')}
          hint={t('pins.limitHint')}
        />
      </Card>
      <ScaleCard form={form} />
    </FormScreen>
  );
}

import { businessFields, NO_MONEY, USUAL_FINAL_TAX, type TaxYear } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyField, PercentField, useSubmit, useZodForm } from '@/components/form';
import { Banner, Button, Card, Dialog, Text } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useFormat } from '@/hooks/language/use-format';
import { useAction } from '@/hooks/ui/use-action';
import { submit } from '@/stores/outbox';
import { useBusiness } from '@/stores/session';

const termsForm = businessFields.pick({ finalTaxPct: true, finalTaxThreshold: true });

function TermsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { finalTaxPct, finalTaxThreshold } = useBusiness();
  const form = useZodForm(
    termsForm,
    finalTaxPct > 0 ? { finalTaxPct, finalTaxThreshold } : USUAL_FINAL_TAX,
  );
  const saving = useSubmit(form, async (terms) => {
    await submit('business.update', terms);
    onClose();
  });
  return (
    <Dialog
      visible
      icon="calculator-outline"
      title={t('reports.tax.final.title')}
      onClose={onClose}
      action={{ label: t('common.save'), busy: saving.busy, onPress: saving.submit }}
    >
      <PercentField control={form.control} name="finalTaxPct" label={t('reports.tax.final.rate')} />
      <MoneyField
        emptyIsZero
        control={form.control}
        name="finalTaxThreshold"
        label={t('reports.tax.final.threshold')}
        hint={t('reports.tax.final.thresholdHint')}
      />
      {saving.error && <Banner tone="bad" message={saving.error} />}
    </Dialog>
  );
}

/** The estimate of Indonesia's final tax on turnover, or the offer of it. */
export function FinalTaxCard({ year }: { year: TaxYear }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { finalTaxPct, finalTaxThreshold, currency } = useBusiness();
  const mayChange = useMayWrite('manageBusiness');
  const [isEditing, setEditing] = useState(false);
  const turningOff = useAction();
  const isOn = finalTaxPct > 0;
  if (!isOn && (currency !== 'IDR' || !mayChange)) return null;

  const terms = { rate: format.percent(finalTaxPct), threshold: format.money(finalTaxThreshold) };
  const turnOff = () => submit('business.update', { finalTaxPct: 0, finalTaxThreshold: NO_MONEY });
  return (
    <Card
      testID="final-tax"
      title={t('reports.tax.final.title')}
      icon="calculator-outline"
      iconTone="accent"
    >
      {isOn && (
        <View>
          <Text tabular variant="figure">
            {format.money(year.finalTax)}
          </Text>
          <Text variant="small" tone="second">
            {t(
              finalTaxThreshold > 0 ? 'reports.tax.final.above' : 'reports.tax.final.whole',
              terms,
            )}
          </Text>
        </View>
      )}
      <Text variant="small" tone={isOn ? 'faint' : 'second'}>
        {t(isOn ? 'reports.tax.final.caution' : 'reports.tax.final.offer')}
      </Text>
      {mayChange && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="tinted"
            size="small"
            className="grow"
            label={t(isOn ? 'reports.tax.final.change' : 'reports.tax.final.turnOn')}
            onPress={() => setEditing(true)}
          />
          {isOn && (
            <Button
              variant="quiet"
              size="small"
              label={t('reports.tax.final.turnOff')}
              onPress={() => turningOff.run(turnOff)}
            />
          )}
        </View>
      )}
      {isEditing && <TermsDialog onClose={() => setEditing(false)} />}
    </Card>
  );
}

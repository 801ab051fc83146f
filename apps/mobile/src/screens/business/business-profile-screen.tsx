import { BUSINESS_TYPES, businessFields } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PhotoField } from '@/components/catalog/photo-field';
import { ChoiceField, PercentField, TextField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { TimeZoneField, typedTimeZoneField } from '@/components/settings/time-zone-field';
import { Card, confirm, Folded, toast } from '@/components/ui';
import type { DetailProps } from '@/navigation/types';
import { KEPT_PHOTO } from '@/services/catalog/edits';
import { changedFields } from '@/services/records/changed-fields';
import { attachPhoto, submit } from '@/stores/outbox';
import { useProductListings } from '@/stores/records';
import { useBusiness, useReadOnly } from '@/stores/session';

const profileForm = businessFields
  .pick({
    name: true,
    type: true,
    address: true,
    phone: true,
    receiptFooter: true,
    taxRatePct: true,
    currency: true,
  })
  .extend({ timeZone: typedTimeZoneField, photo: z.string().nullable() });

export function BusinessProfileScreen({
  navigation,
  route,
}: DetailProps<'BusinessProfile'>): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useReadOnly();
  const hasProducts = useProductListings().length > 0;
  const [opened] = useState(useBusiness());
  const { name, type, currency, taxRatePct, timeZone, receiptFooter } = opened;
  const form = useZodForm(profileForm, {
    name,
    type,
    currency,
    taxRatePct,
    timeZone,
    receiptFooter,
    address: opened.address,
    phone: opened.phone,
    photo: KEPT_PHOTO,
  });
  const { control } = form;
  const hasHeading = Boolean(
    opened.address || opened.phone || opened.photoKey || route.params?.forAddress,
  );
  const types = BUSINESS_TYPES.map((value) => ({
    value,
    label: t(`common.businessTypes.${value}`),
  }));

  const confirmNewZone = (): Promise<boolean> =>
    confirm({
      tone: 'warn',
      title: t('settings.profile.changeZone.title'),
      message: t('settings.profile.changeZone.message'),
      confirmLabel: t('settings.profile.changeZone.confirm'),
    });

  async function save({ photo, ...values }: z.output<typeof profileForm>): Promise<void> {
    const changes = changedFields<Partial<typeof values>>(opened, values);
    if (changes.timeZone && !(await confirmNewZone())) return;
    await submit('business.update', photo === null ? { ...changes, photoKey: null } : changes);
    if (photo) await attachPhoto({ type: 'business', id: opened.id }, photo);
    toast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('settings.profile.title')}
      form={form}
      submitDisabled={isReadOnly}
      onSubmit={save}
    >
      <Card title={t('settings.business')} icon="storefront-outline">
        <TextField
          control={control}
          name="name"
          label={t('auth.business.name')}
          autoCapitalize="words"
        />
        <ChoiceField
          control={control}
          name="type"
          label={t('auth.business.type')}
          options={types}
        />
      </Card>
      <Card title={t('settings.profile.receipt')} icon="receipt-outline" iconTone="accent">
        <TextField
          multiline
          control={control}
          name="receiptFooter"
          label={t('settings.profile.footer')}
          placeholder={t('settings.profile.footerExample')}
        />
        <Folded hideTitleWhenOpen title={t('settings.profile.heading')} isForcedOpen={hasHeading}>
          <TextField
            multiline
            control={control}
            name="address"
            label={t('settings.profile.address')}
          />
          <TextField
            control={control}
            name="phone"
            label={t('settings.profile.phone')}
            inputMode="tel"
          />
          <FormProvider {...form}>
            <PhotoField shape="logo" saved={opened} />
          </FormProvider>
        </Folded>
      </Card>
      <Card title={t('settings.profile.money')} icon="cash-outline" iconTone="good">
        <PercentField
          emptyIsZero
          control={control}
          name="taxRatePct"
          label={t('auth.business.taxRate')}
          hint={t('settings.profile.taxHint')}
        />
        <TextField
          control={control}
          name="currency"
          label={t('auth.business.currency')}
          hint={t('settings.profile.currencyFixed')}
          disabled={hasProducts}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TimeZoneField control={control} name="timeZone" />
      </Card>
    </FormScreen>
  );
}

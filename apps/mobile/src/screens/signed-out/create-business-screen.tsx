import { BUSINESS_TYPES, createBusinessBody, DEFAULT_CURRENCY } from '@cashier/core';
import { View } from 'react-native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountLinks } from '@/components/auth/account-links';
import { AuthPage } from '@/components/auth/auth-page';
import { ChoiceField, PercentField, TextField, useSubmit, useZodForm } from '@/components/form';
import { deviceTimeZone, TimeZoneField } from '@/components/settings/time-zone-field';
import { Banner, Button } from '@/components/ui';
import type { NoBusinessParams } from '@/navigation/types';
import { createBusiness } from '@/stores/session';

export function CreateBusinessScreen({
  navigation,
}: NativeStackScreenProps<NoBusinessParams, 'CreateBusiness'>): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(createBusinessBody, {
    name: '',
    type: 'restaurant',
    currency: DEFAULT_CURRENCY,
    taxRatePct: 0,
    timeZone: deviceTimeZone(),
  });
  const { control } = form;
  const { submit, busy, error } = useSubmit(form, createBusiness);
  const types = BUSINESS_TYPES.map((value) => ({
    value,
    label: t(`common.businessTypes.${value}`),
  }));
  return (
    <AuthPage
      title={t('auth.business.title')}
      message={t('auth.business.message')}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      links={<AccountLinks />}
    >
      <Button
        variant="tinted"
        size="small"
        icon="ticket-outline"
        label={t('auth.business.toJoin')}
        onPress={() => navigation.navigate('Join')}
      />
      <TextField
        control={control}
        name="name"
        label={t('auth.business.name')}
        icon="storefront-outline"
        autoCapitalize="words"
      />
      <ChoiceField control={control} name="type" label={t('auth.business.type')} options={types} />
      <View className="flex-row gap-3">
        <TextField
          control={control}
          name="currency"
          label={t('auth.business.currency')}
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-1"
        />
        <PercentField
          emptyIsZero
          control={control}
          name="taxRatePct"
          label={t('auth.business.taxRate')}
          className="flex-1"
        />
      </View>
      <TimeZoneField control={control} name="timeZone" />
      {error && <Banner tone="bad" message={error} />}
      <Button label={t('auth.business.submit')} busy={busy} onPress={submit} className="mt-1" />
    </AuthPage>
  );
}

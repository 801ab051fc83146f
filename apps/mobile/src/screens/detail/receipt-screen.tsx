import type { Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '@/components/layout';
import { VoidButton } from '@/components/sales/history/void-button';
import { LargeAmount } from '@/components/sales/large-amount';
import { ReceiptButtons } from '@/components/sales/receipt/receipt-buttons';
import { ReceiptPaper } from '@/components/sales/receipt/receipt-paper';
import { useReceipt } from '@/components/sales/receipt/use-receipt';
import { SaleStatus } from '@/components/sales/sale-status';
import { Button, Card, Text, TintedIcon } from '@/components/ui';
import { useIsSettled } from '@/hooks/use-is-settled';
import type { DetailProps } from '@/navigation/types';
import { useSale } from '@/stores/records';

function PaidSale({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const receipt = useReceipt(sale);
  const isVoided = sale.status === 'voided';
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <TintedIcon
            round
            name={isVoided ? 'ban-outline' : 'checkmark'}
            tone={isVoided ? 'bad' : 'good'}
          />
          <Text variant="heading" className="flex-1">
            {t(isVoided ? 'till.receipt.wasVoided' : 'till.receipt.paid')}
          </Text>
          <SaleStatus status={sale.status} />
        </View>
        {!isVoided && sale.change > 0 && (
          <LargeAmount
            testID="change-given"
            label={t('till.change')}
            amount={sale.change}
            tone="good"
          />
        )}
      </Card>
      <ReceiptPaper receipt={receipt} />
      <VoidButton sale={sale} />
    </>
  );
}

function NewSaleButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isSettled = useIsSettled();
  return (
    <Button
      size="large"
      icon="add"
      label={t('till.receipt.newSale')}
      disabled={!isSettled}
      onPress={onPress}
    />
  );
}

export function ReceiptScreen({ navigation, route }: DetailProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const sale = useSale(route.params.saleId);
  return (
    <ScrollScreen
      width="narrow"
      title={t('till.receipt.title')}
      footer={
        <>
          {sale && <ReceiptButtons isNew sale={sale} />}
          <NewSaleButton onPress={navigation.goBack} />
        </>
      }
    >
      {sale && <PaidSale sale={sale} />}
    </ScrollScreen>
  );
}

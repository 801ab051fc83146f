import { PAYMENT_METHODS, type PaymentMethod } from '@cashier/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Pressable, Text, type IconName } from '@/components/ui';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { haptics } from '@/services/haptics';

export const METHOD_ICONS: Readonly<Record<PaymentMethod, IconName>> = {
  cash: 'cash-outline',
  card: 'card-outline',
  transfer: 'swap-horizontal-outline',
  ewallet: 'qr-code-outline',
  credit: 'book-outline',
};

interface MethodPickerProps {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function MethodPicker({ value, onChange }: MethodPickerProps): ReactElement {
  const t = useQuickTranslation();
  const isShort = useIsShort();
  return (
    <View
      role="radiogroup"
      aria-label={t('sales.payment.method')}
      className="flex-row flex-wrap gap-1"
    >
      {PAYMENT_METHODS.map((method) => {
        const isChosen = method === value;
        return (
          <Pressable
            key={method}
            role="radio"
            aria-checked={isChosen}
            onPress={() => {
              haptics.select();
              onChange(method);
            }}
            className={clsx(
              'min-w-11 grow items-center justify-center rounded border px-0.5 active:opacity-70',
              isShort ? 'min-h-11' : 'min-h-14 gap-0.5',
              isChosen ? 'border-primary-ink bg-primary-tint' : 'border-line bg-card',
            )}
          >
            <Icon name={METHOD_ICONS[method]} color={isChosen ? 'primary-ink' : 'ink-second'} />
            <Text variant="caption" weight="semibold" tone={isChosen ? 'primary' : 'second'}>
              {t(`common.paymentMethods.${method}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

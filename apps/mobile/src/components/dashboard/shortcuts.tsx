import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientFill, Icon, Pressable, Text, type IconName } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';
import { useCan } from '@/stores/session';

const LOOKS = {
  sell: { icon: 'cart', from: 'primary-ink', to: 'accent-ink' },
  stockIn: { icon: 'cube', from: 'good-ink', to: 'primary-ink' },
  stock: { icon: 'cube', from: 'good-ink', to: 'primary-ink' },
  expense: { icon: 'wallet', from: 'warn-ink', to: 'bad-ink' },
  attendance: { icon: 'calendar', from: 'warn-ink', to: 'bad-ink' },
  transactions: { icon: 'receipt', from: 'accent-ink', to: 'ink-second' },
} as const satisfies Record<string, { icon: IconName; from: ColorName; to: ColorName }>;

function Tile({ name, onPress }: { name: keyof typeof LOOKS; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { icon, from, to } = LOOKS[name];
  return (
    <Pressable
      onPress={onPress}
      className="relative min-w-[40%] flex-1 items-center gap-1.5 overflow-hidden rounded-md bg-primary-ink px-2 py-3.5 active:opacity-70 md:min-w-0"
    >
      <GradientFill from={from} to={to} />
      <View>
        <Icon name={icon} size={26} color="on-fill" />
      </View>
      <Text
        variant="small"
        weight="semibold"
        tone="onFill"
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {t(`home.shortcuts.${name}`)}
      </Text>
    </Pressable>
  );
}

export function Shortcuts(): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const movesStock = useCan('moveStock');
  const recordsExpenses = useCan('recordExpenses');
  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile name="sell" onPress={() => openTab('Cashier')} />
      {movesStock ? (
        <Tile name="stockIn" onPress={() => navigation.navigate('StockIn')} />
      ) : (
        <Tile name="stock" onPress={() => navigation.navigate('Stock')} />
      )}
      {recordsExpenses ? (
        <Tile name="expense" onPress={() => navigation.navigate('ExpenseForm')} />
      ) : (
        <Tile name="attendance" onPress={() => navigation.navigate('Attendance')} />
      )}
      <Tile name="transactions" onPress={() => navigation.navigate('Transactions')} />
    </View>
  );
}

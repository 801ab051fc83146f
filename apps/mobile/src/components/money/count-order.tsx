import type { NearCount } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { usePlaceName } from '@/hooks/money/use-place-name';

interface CountOrderProps {
  count: NearCount;
  isAfter: boolean;
  onChange: (isAfter: boolean) => void;
}

/** A count is final, so what is dated back must know which side of it to stand on. */
export function CountOrder({ count, isAfter, onChange }: CountOrderProps): ReactElement {
  const { t } = useTranslation();
  const question = t('money.order.question', {
    account: usePlaceName()(count.id),
    when: useFormat().dateTime(count.countedAt, 'short'),
  });
  return (
    <View className="gap-1 rounded bg-warn-tint p-3" testID="count-order">
      <Text variant="small" weight="medium">
        {question}
      </Text>
      <ChipGroup label={question}>
        <Chip
          role="radio"
          label={t('money.order.before')}
          selected={!isAfter}
          onPress={() => onChange(false)}
        />
        <Chip
          role="radio"
          label={t('money.order.after')}
          selected={isAfter}
          onPress={() => onChange(true)}
        />
      </ChipGroup>
      <Text variant="small" tone="second">
        {t(isAfter ? 'money.order.afterMeans' : 'money.order.beforeMeans')}
      </Text>
    </View>
  );
}

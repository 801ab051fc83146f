import { compareText, type LocalDate, type Place, type PlaceBalance } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { usePlaceName } from '@/hooks/money/use-place-name';
import type { Format } from '@/language/format';

export interface NearCount {
  id: string;
  countedAt: string;
}

/** The latest count of any of these places, if it was on this date or since. */
export function countNear(
  balances: readonly PlaceBalance[],
  places: readonly Place[],
  date: LocalDate,
  { dayOf }: Format,
): NearCount | undefined {
  return balances
    .flatMap(({ id, countedAt }) =>
      places.includes(id) && countedAt && dayOf(countedAt) >= date ? [{ id, countedAt }] : [],
    )
    .sort((a, b) => compareText(a.countedAt, b.countedAt))
    .at(-1);
}

/** The time nearest to `at` that is on the chosen side of the count. */
export function besideCount(
  at: string,
  { countedAt, isAfter }: NearCount & { isAfter: boolean },
): string {
  const [time, counted] = [Date.parse(at), Date.parse(countedAt)];
  return new Date(
    isAfter ? Math.max(time, counted + 1) : Math.min(time, counted - 1),
  ).toISOString();
}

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
      <View role="radiogroup" aria-label={question} className="flex-row flex-wrap gap-x-2">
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
      </View>
      <Text variant="small" tone="second">
        {t(isAfter ? 'money.order.afterMeans' : 'money.order.beforeMeans')}
      </Text>
    </View>
  );
}

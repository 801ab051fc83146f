import { negateMoney } from '@cashier/core';
import type { ReactElement } from 'react';
import { Box, Icon, IconButton, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { METHOD_ICONS } from './method-picker';
import { useMeans } from './use-means';
import type { Paying } from './use-tender';

export function PaidParts({
  paying: { parts, customer, change },
}: {
  paying: Paying;
}): ReactElement[] {
  const t = useQuickTranslation();
  const format = useFormat();
  const { nameOf } = useMeans();
  return parts.map((part, index) => {
    const name =
      part.method === 'credit' && customer && customer.owes < 0
        ? t('sales.credit.depositOf', { name: customer.name })
        : nameOf(part);
    return (
      <Box
        key={index}
        testID="paid-part"
        className="flex-row items-center gap-2 rounded bg-good-tint pl-3"
      >
        <Icon name={METHOD_ICONS[part.method]} color="good-ink" />
        <Text variant="small" weight="medium" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <Text tabular variant="small" weight="semibold">
          {format.money(negateMoney(part.amount))}
        </Text>
        <IconButton
          icon="close"
          label={t('sales.cart.remove', { name })}
          onPress={() => change({ parts: parts.filter((other) => other !== part) })}
        />
      </Box>
    );
  });
}

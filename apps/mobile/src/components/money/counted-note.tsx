import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { ShownAccount } from '@/hooks/money/use-accounts';

export function CountedNote({
  account: { countedAt, archived },
}: {
  account: ShownAccount;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = countedAt
    ? t('money.countedOn', { date: format.date(format.dayOf(countedAt), 'short') })
    : t('money.neverCounted');
  return (
    <Text variant="caption" weight="regular" tone={countedAt || archived ? 'faint' : 'warn'}>
      {archived ? t('money.archived') : counted}
    </Text>
  );
}

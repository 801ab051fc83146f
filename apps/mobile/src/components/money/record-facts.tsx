import { actRulesOf, type MoneyCount, type MoneyMove } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { usePlaceName } from '@/hooks/money/use-place-name';

export function MoveFacts({ move }: { move: MoneyMove }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const placeName = usePlaceName();
  return (
    <>
      <FigureRow label={t('money.move.from')} value={placeName(move.from)} />
      <FigureRow label={t('money.move.to')} value={placeName(move.to)} />
      {move.fee > 0 && (
        <FigureRow
          label={t(`money.move.${actRulesOf(move).fee ?? 'fee'}`)}
          value={format.money(move.fee)}
        />
      )}
      {move.dueDate && <FigureRow label={t('money.due.label')} value={format.date(move.dueDate)} />}
      {move.note !== '' && <Text variant="small">{move.note}</Text>}
    </>
  );
}

export function CountFacts({ count }: { count: MoneyCount }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { accountId, difference, asLoss, isFirst, cancelled } = count;
  const side = (difference ?? 0) < 0 ? 'short' : 'over';
  const cause = isFirst
    ? t('money.places.opening')
    : t(`money.count.${side}.${asLoss ? 'loss' : 'owner'}`);
  return (
    <>
      <FigureRow label={t('money.count.account')} value={usePlaceName()(accountId)} />
      {difference !== null && !cancelled && (
        <FigureRow
          label={t('money.count.difference')}
          note={difference === 0 ? undefined : cause}
          value={format.money(difference)}
        />
      )}
    </>
  );
}

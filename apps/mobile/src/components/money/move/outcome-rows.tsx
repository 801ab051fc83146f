import { isContactKind, negateMoney, placeKindOf } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { usePlaceName } from '@/hooks/money/use-place-name';
import { sideOfDebt, sizeOf } from '../debt-words';
import type { MoveForm } from './use-move-form';

/** What the accounts and debts will stand at once the move is saved. */
export function OutcomeRows({
  outcomes,
  hasAmount,
}: Pick<MoveForm, 'outcomes'> & { hasAmount: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const placeName = usePlaceName();
  if (outcomes.length === 0) return null;
  return (
    <Box className="gap-2 rounded bg-primary-tint p-3" testID="outcome">
      <Text variant="caption" weight="semibold" tone="primary">
        {t(hasAmount ? 'money.move.after' : 'money.move.now')}
      </Text>
      {outcomes.map(({ place, after }) => {
        const kind = placeKindOf(place);
        if (isContactKind(kind)) {
          const label = `${placeName(place)} · ${t(`money.debts.${kind}.${sideOfDebt(after)}`)}`;
          return <FigureRow key={place} label={label} value={format.money(sizeOf(after))} />;
        }
        if (kind === 'tax')
          return (
            <FigureRow
              key={place}
              label={t('money.taxOwed')}
              value={format.money(negateMoney(after))}
            />
          );
        return (
          <FigureRow
            key={place}
            label={placeName(place)}
            value={format.money(after)}
            tone={after < 0 ? 'bad' : 'main'}
          />
        );
      })}
    </Box>
  );
}

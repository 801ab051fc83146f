import type { NamedAct, Place } from '@cashier/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Pressable, Text, TintedIcon } from '@/components/ui';
import { useIsCramped } from '@/hooks/ui/use-is-cramped';
import { useAppNavigation } from '@/navigation/hooks';
import { useReadOnly } from '@/stores/session';
import { ACT_LOOKS } from './act-looks';

type OfferedAct = NamedAct | 'count' | 'expense';

interface ActButtonsProps {
  acts: readonly OfferedAct[];
  /** The account or debt that they start on. */
  place?: Place;
}

/** Round buttons, each of which opens one short form. */
export function ActButtons({ acts, place }: ActButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isReadOnly = useReadOnly();
  const isCramped = useIsCramped();
  const isInThrees = acts.length % 3 === 0 || (isCramped && acts.length > 4);

  function open(act: OfferedAct): void {
    if (act === 'count') navigation.navigate('MoneyCount', { accountId: place });
    else if (act === 'expense') navigation.navigate('ExpenseForm');
    else navigation.navigate('MoneyMove', { act, place });
  }

  return (
    <Box className="-mx-2 flex-row flex-wrap gap-y-3">
      {acts.map((act) => (
        <Pressable
          key={act}
          disabled={isReadOnly}
          onPress={() => open(act)}
          className={clsx(
            'items-center gap-1.5 px-0.5 active:opacity-70',
            isInThrees ? 'w-1/3' : 'w-1/4',
            isReadOnly && 'opacity-50',
          )}
        >
          <TintedIcon round name={ACT_LOOKS[act].icon} tone={ACT_LOOKS[act].tone} size={44} />
          <Text
            variant="caption"
            tone="second"
            maxFontSizeMultiplier={1.2}
            className="max-w-full text-center"
          >
            {t(`money.acts.${act}.button`)}
          </Text>
        </Pressable>
      ))}
    </Box>
  );
}

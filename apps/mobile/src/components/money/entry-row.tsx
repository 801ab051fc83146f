import { asDebt, isContactKind, placeKindOf, type Money, type Place } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SendBadge } from '@/components/sync/send-badge';
import { Box, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { Entry } from '@/services/money/entries';
import { useEntryAbout } from './use-entry-about';

interface EntryRowProps {
  entry: Entry;
  place: Place;
  /** For a run of sales that stands as one row. */
  folded?: { title: string; onPress: () => void };
}

export function EntryRow({ entry, place, folded }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, title, note, open } = useEntryAbout()(entry, place);
  const kind = placeKindOf(place);
  const shown = (debit: Money): Money => (isContactKind(kind) ? asDebt(kind, debit) : debit);
  const amount = shown(entry.amount);
  const isGain = isContactKind(kind) ? amount < 0 : amount > 0;
  const { balanceAfter, dueDate, recordId } = entry;
  const due =
    isContactKind(kind) && dueDate && t('money.due.on', { date: format.date(dueDate, 'short') });
  const detail = folded ? t('money.entries.showEach') : [note, due].filter(Boolean).join(' · ');
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={folded?.title ?? title}
      value={`${amount > 0 ? '+' : ''}${format.money(amount)}`}
      valueTone={isGain ? 'good' : 'main'}
      trailing={
        balanceAfter !== null && (
          <Text tabular variant="caption" weight="regular" tone="faint">
            {format.money(shown(balanceAfter))}
          </Text>
        )
      }
      onPress={folded?.onPress ?? open}
    >
      <Text variant="caption" weight="regular" tone="faint" numberOfLines={2}>
        {detail || format.time(entry.at)}
      </Text>
      <Box className="items-start">
        <SendBadge of={recordId} />
      </Box>
    </ListRow>
  );
}

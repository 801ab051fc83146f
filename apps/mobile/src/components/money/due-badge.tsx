import { overdueOn, type DebtStanding } from '@cashier/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useToday } from '@/stores/session';

/** How late a debt is, or when it next falls due; with the amount, if that is only a part. */
export function DueBadge({ debt: { balance, due } }: { debt: DebtStanding }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [first] = due;
  if (!first) return null;
  const daysLate = differenceInCalendarDays(parseISO(today), parseISO(first.dueDate));
  const part = daysLate > 0 ? overdueOn(today, due) : first.amount;
  const ahead =
    daysLate === 0
      ? t('money.due.today')
      : t('money.due.on', { date: format.date(first.dueDate, 'short') });
  const when = daysLate > 0 ? t('money.due.late', { count: daysLate }) : ahead;
  return (
    <Badge
      icon={daysLate > 0 ? 'alert-circle-outline' : 'calendar-outline'}
      tone={daysLate > 0 ? 'bad' : daysLate === 0 ? 'warn' : 'neutral'}
      label={part === balance ? when : `${when} · ${format.money(part)}`}
    />
  );
}

import {
  dateField,
  SINCE_THE_START,
  startOfLocalDate,
  type LocalDate,
  type PastDoubt,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateInput, Dialog, RadioList } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAsking } from '@/hooks/ui/use-asking';
import { useToday } from '@/stores/session';

type Since = 'now' | 'lastEdit' | 'start' | 'day';

/** Undefined if the user goes back to the form. */
type Answer = { costsFrom?: string } | undefined;

interface Question extends PastDoubt {
  /** What the save does to the cost, in words. */
  change: string | undefined;
}

function PastDialog({
  lastEditAt,
  hadNoCost,
  change,
  answer,
}: Question & { answer: (answer: Answer) => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [since, setSince] = useState<Since>(hadNoCost ? 'start' : 'now');
  const [day, setDay] = useState<LocalDate>(today);
  const dayError =
    !dateField.safeParse(day).success || day > today ? t('stock.in.future') : undefined;
  const when = lastEditAt && format.dateTime(lastEditAt, 'short');
  const offered: Since[] = ['now', ...(when ? ['lastEdit' as const] : []), 'start', 'day'];

  function save(): void {
    if (since !== 'day') {
      answer({
        costsFrom: { now: undefined, lastEdit: lastEditAt, start: SINCE_THE_START }[since],
      });
    } else if (!dayError) {
      answer({ costsFrom: startOfLocalDate(day, format.utcOffsetMinutes) });
    }
  }

  const title = t('catalog.past.title');
  return (
    <Dialog
      visible
      icon="time-outline"
      title={title}
      message={change}
      action={{ label: t('catalog.past.confirm'), onPress: save }}
      closeLabel={t('common.discard.cancel')}
      onClose={() => answer(undefined)}
    >
      <RadioList
        label={title}
        value={since}
        onChange={setSince}
        options={offered.map((value) => ({
          value,
          label: t(`catalog.past.${value}`, { when }),
          note:
            value === since
              ? t(value === 'now' ? 'catalog.past.kept' : 'catalog.past.reworked')
              : undefined,
        }))}
      />
      {since === 'day' && (
        <DateInput
          label={t('catalog.past.firstDay')}
          value={day}
          max={today}
          error={dayError}
          onChange={setDay}
        />
      )}
    </Dialog>
  );
}

/** "From now on, or was it wrong before?", and the dialog in which it is asked. */
export function usePastQuestion(): [
  ReactElement | undefined,
  (asked: Question) => Promise<Answer>,
] {
  const { question, ask, answer } = useAsking<Question, Answer>();
  return [question && <PastDialog {...question} answer={answer} />, ask];
}

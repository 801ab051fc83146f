import { isContactKind, payloadOf, placeKindOf, type StockRecord } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useFormat } from '@/hooks/language/use-format';
import { usePlaceName } from '@/hooks/money/use-place-name';
import { useContact } from '@/stores/records';

interface RecordFactsProps extends Pick<StockRecord, 'createdAt' | 'memberId'> {
  entered: StockRecord | null;
}

/** When a move or a record stands, who entered it, and for a delivery what paid it. */
export function RecordFacts({ createdAt, memberId, entered }: RecordFactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [memberName, placeName] = [useMemberName(), usePlaceName()];
  const purchase = payloadOf(entered, 'stock.purchase');
  const { paidFrom, dueDate } = purchase ?? payloadOf(entered, 'stock.in') ?? {};
  const supplier = useContact(purchase?.supplierId);
  const [when, enteredAt] = [createdAt, entered?.enteredAt].map((at) => at && format.dateTime(at));
  const isOwed = paidFrom && isContactKind(placeKindOf(paidFrom));
  const facts = [
    ['supplier', supplier?.name],
    ['reference', purchase?.reference],
    ['when', when],
    ['enteredAt', enteredAt !== when && enteredAt],
    ['who', memberName(memberId)],
    [isOwed ? 'owedTo' : 'paidFrom', paidFrom && placeName(paidFrom)],
    ['dueDate', dueDate && format.date(dueDate)],
  ] as const;
  return (
    <>
      {facts.map(([name, value]) =>
        value ? <FigureRow key={name} label={t(`stock.facts.${name}`)} value={value} /> : null,
      )}
    </>
  );
}

import type { ContactKind, LocalDate, MoneyCount, MoneyMove, Place } from '@cashier/core';
import type { MoveSubject } from '@/components/money/move/use-move-form';

export type MoneyParams = {
  Money: undefined;
  MoneyAccount: { accountId: string };
  MoneyAccountForm: { accountId: string } | undefined;
  MoneyMove: MoveSubject;
  MoneyCount: { accountId?: string; replaces?: MoneyCount };
  /** The whole record, since the device keeps only the last week's. */
  MoneyRecord: { move: MoneyMove } | { count: MoneyCount };
  /** Any day of the month to show. */
  MoneyHistory: { month?: LocalDate } | undefined;
  Debts: { kind?: ContactKind } | undefined;
  Contact: { place: Place };
  ContactForm: { kind: ContactKind; contactId?: string; name?: string };
};

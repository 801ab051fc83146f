import { placeKindOf, type Place } from '@cashier/core';
import { z } from 'zod';
import { createPersistedStore } from './persisted';
import { records } from './records';

const schema = z.object({
  /** The money account, or `owner`, that last paid for something. */
  paidFrom: z.string().nullable(),
  hasSkippedStart: z.boolean(),
});

export const useMoneyHabits = createPersistedStore<z.infer<typeof schema>>({
  name: 'money-habits',
  scope: 'member',
  schema,
  initial: { paidFrom: null, hasSkippedStart: false },
});

/** What a form proposes. A shop that never counted its cash must not see that go below zero. */
export function usualPaidFrom(): Place {
  const { paidFrom } = useMoneyHabits.getState();
  if (paidFrom && !records.accounts.get(paidFrom)?.archived) return paidFrom;
  return records.balances.get('cash')?.countedAt ? 'cash' : 'owner';
}

export function rememberPaidFrom(place: Place): void {
  if (['money', 'owner'].includes(placeKindOf(place))) useMoneyHabits.setState({ paidFrom: place });
}

import { randomUUID } from 'node:crypto';
import { SINCE_THE_START, type ItemKind } from '@cashier/core';
import { pushAll } from './bookkeeper';
import type { Client } from './client';
import { dice, FIRST_MIDNIGHT, tradeScript, type Deed } from './trade-script';

export { FIRST_MIDNIGHT };

/** Sends the deeds in pushes of a few each. The first of the staff is the owner. */
export async function sendDeeds(
  staff: Client[],
  seed: number,
  deeds: readonly Deed[],
  afterPush?: (upToTwenty: number) => Promise<void>,
): Promise<void> {
  const { upTo, oneOf } = dice(seed);
  for (const left = [...deeds]; left.length > 0;) {
    const some = left.splice(0, upTo(12));
    const sender = some.some(({ kind }) => /^(product|bundle)/.test(kind))
      ? staff[0]!
      : oneOf(staff);
    await pushAll(
      sender,
      some.map(({ kind, payload, at }) => sender.item(kind, payload, at)),
    );
    await afterPush?.(upTo(20));
  }
}

/** Made-up trade, entered both through the API and on paper. */
export async function randomTrade(staff: Client[], seed: number, steps: number, tidy = false) {
  const { paper, products, opening, deeds } = tradeScript(seed, steps, tidy);
  await sendDeeds(staff, seed, [...opening, ...deeds]);
  return { paper, products };
}

/** The same deeds in another order in which they could have arrived. */
export function shuffled(seed: number, deeds: readonly Deed[]): Deed[] {
  const { oneOf } = dice(seed);
  const left = [...deeds];
  return deeds.map(() => {
    const waitedFor = new Set<string>();
    const ready = left.filter(({ follows }) => {
      const isReady = !follows.some((key) => waitedFor.has(key));
      for (const key of follows) waitedFor.add(key);
      return isReady;
    });
    return left.splice(left.indexOf(oneOf(ready)), 1)[0]!;
  });
}

const tenfold = (record: any) =>
  Object.fromEntries(
    Object.entries(record).map(([field, value]): [string, unknown] => {
      if (Array.isArray(value)) return [field, value.map(tenfold)];
      const isFigure = /^(qty|countedQty|perQty|\w+Cost|freight)$/.test(field);
      return [field, isFigure ? Math.round((value as number) * 10_000) / 1000 : value];
    }),
  );

/** A mistake in place of a deed or beside it, and what then puts it right. */
function slip(deed: Deed, isFirstVersion: boolean): [made: Deed[], putRight: Deed] | undefined {
  const { kind, payload } = deed;
  const id = randomUUID();
  const as = (other: string, fields: object) => ({
    ...deed,
    kind: other as ItemKind,
    payload: fields,
  });
  if (isFirstVersion) {
    const costs = { ...payload, trackStock: undefined };
    return [[as(kind, tenfold(payload))], as(kind, { ...costs, costsFrom: SINCE_THE_START })];
  }
  const reason = 'Entered twice';
  if (kind === 'sale.create')
    return [[deed, as(kind, { ...payload, id })], as('sale.void', { id, reason })];
  if (!/^stock\.(?!cancel)/.test(kind) || payload.replaces) return undefined;
  if (kind === 'stock.out')
    return [[deed, as(kind, { ...payload, id })], as('stock.cancel', { id, reason })];
  return [[as(kind, { ...tenfold(payload), id })], as(kind, { ...payload, replaces: id })];
}

/** The same trade with slips of the thumb, each put right before anything else is done to its record. */
export function withMistakes(
  seed: number,
  opening: readonly Deed[],
  deeds: readonly Deed[],
): Deed[] {
  const { random } = dice(seed);
  const sent: Deed[] = [];
  let owed: Deed[] = [];
  function putRight(isDue: (deed: Deed) => boolean): void {
    const due = owed.filter(isDue);
    owed = owed.filter((deed) => !due.includes(deed));
    sent.push(...due);
  }
  for (const deed of [...opening, ...deeds]) {
    const { id, replaces, trackStock } = deed.payload;
    const endsTracking = !opening.includes(deed) && trackStock === false;
    putRight(
      ({ payload }) => endsTracking || [id, replaces].includes(payload.id) || random() < 0.03,
    );
    const [made = [deed], fix] = (random() < 0.4 && slip(deed, opening.includes(deed))) || [];
    sent.push(...made);
    if (fix) owed.push(fix);
  }
  putRight(() => true);
  return sent;
}

import { NO_MONEY } from '../numbers/money';
import { cappedQuantity, toMicros, type Quantity } from '../numbers/quantity';
import { averageOver, exactTotal, exactValue, type Average } from './average';
import {
  applyLedgerEntry,
  deliveryUnitCost,
  type LedgerEntry,
  type LedgerStep,
  type StockState,
} from './ledger';
import type { LastCount } from './records';

export interface TimedEntry {
  at: number;
  entry: LedgerEntry;
}

/** A move that is in a product's stock already. */
export interface PastMove extends TimedEntry {
  refId: string;
  change: Quantity;
  isOpening?: boolean;
  /** What it left, as far as that is known. Moves that are not listed explain the rest. */
  left?: Partial<Pick<StockState, 'qty' | 'average' | 'hasReceived'>>;
}

export interface LedgerChange {
  /** The record that is taken out. One that is added at its time takes its place. */
  undoes?: string;
  adds: readonly TimedEntry[];
}

export interface Replay {
  /** What the last of the added entries finds, and what it does. */
  added?: { found: StockState; step: LedgerStep };
  now: StockState;
  /** Undefined where no count was among the moves. */
  lastCount?: LastCount | null;
}

type Link = (TimedEntry & { refId?: string }) | { at: number; unlistedMicros: number };

const withMicros = (state: StockState, micros: number): StockState => ({
  ...state,
  qty: cappedQuantity(toMicros(state.qty) + micros),
});

function costsReceived(links: readonly Link[]): Average[] {
  return links.flatMap((link) =>
    'entry' in link && link.entry.effect === 'receive'
      ? deliveryUnitCost(link.entry.qty, link.entry.cost)
      : [],
  );
}

/** A delivery onto an empty shelf forgets the average, so `earlier` has to stand in for it. */
function stateBefore(
  after: StockState,
  { entry, change, isOpening }: PastMove,
  earlier: () => Partial<StockState>,
): StockState {
  const before = withMicros(after, -toMicros(change));
  if (isOpening) return { ...before, hasReceived: false };
  if (entry.effect !== 'receive' && entry.effect !== 'return') return before;
  if (before.qty <= 0) return { ...before, ...earlier() };
  const cost = entry.effect === 'return' ? { totalCost: entry.value } : entry.cost;
  const paid =
    'unitCost' in cost ? exactValue(cost.unitCost, entry.qty) : exactTotal(cost.totalCost);
  const held = exactValue(after.average, after.qty) - paid;
  return { ...before, average: held > 0n ? averageOver(held, toMicros(before.qty)) : NO_MONEY };
}

/** Works back from today's stock to what the first of the moves found. */
function unwind(now: StockState, past: readonly PastMove[], startingCost: Average) {
  const newestFirst: Link[] = [];
  let [state, next] = [now, Number.MAX_SAFE_INTEGER];
  for (let index = past.length - 1; index >= 0; index--) {
    const move = past[index] as PastMove;
    const after = { ...state, ...move.left };
    // Unlisted moves stand just short of the next one: only what is put right before that follows.
    const unlistedMicros = toMicros(state.qty) - toMicros(after.qty);
    const entry = move.entry.effect === 'count' && { ...move.entry, countedQty: after.qty };
    newestFirst.push(
      { at: Math.max(move.at, next - 2), unlistedMicros },
      { ...move, entry: entry || move.entry },
    );
    state = stateBefore(after, move, () => {
      const average = costsReceived(past.slice(0, index)).at(-1);
      return average === undefined ? { average: startingCost, hasReceived: false } : { average };
    });
    next = move.at;
  }
  return { start: state, links: newestFirst.reverse() };
}

function changed(links: readonly Link[], { undoes, adds }: LedgerChange): Link[] {
  const isUndone = (link: Link): boolean => 'entry' in link && link.refId === undoes;
  const undoneAt = links.find(isUndone)?.at;
  const inPlace = adds.filter(({ at }) => at === undoneAt);
  const kept = links.flatMap((link): Link[] => (isUndone(link) ? inPlace : [link]));
  return [...kept, ...adds.filter(({ at }) => at !== undoneAt)].sort((a, b) => a.at - b.at);
}

/**
 * A product's stock today, had its ledger been changed. `past` is its moves since the change's
 * time, oldest first, and `startingCost` its cost by the catalogue.
 */
export function replayLedger(
  now: StockState,
  past: readonly PastMove[],
  change: LedgerChange,
  startingCost: Average,
): Replay {
  const { start, links } = unwind(now, past, startingCost);
  const reworked = changed(links, change);
  const replay: Replay = { now: start };
  if (past.some(({ entry }) => entry.effect === 'count')) replay.lastCount = null;
  // Goods on a shelf are never free: the first cost that they get reaches back.
  if (startingCost === 0 && (!start.hasReceived || start.average === 0)) {
    const average = costsReceived(reworked).find((cost) => cost > 0) ?? NO_MONEY;
    replay.now = { ...start, average };
  }
  for (const link of reworked) {
    if (!('entry' in link)) {
      replay.now = withMicros(replay.now, link.unlistedMicros);
      continue;
    }
    const step = applyLedgerEntry(replay.now, link.entry);
    if (link === change.adds.at(-1)) replay.added = { found: replay.now, step };
    if (link.entry.effect === 'count') {
      const at = new Date(link.at).toISOString();
      replay.lastCount = { at, change: step.change, isOpening: step.isOpeningStock };
    }
    replay.now = step.after;
  }
  return replay;
}

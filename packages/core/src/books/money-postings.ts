import { placeKindOf, type PlaceKind } from '../money/places';
import { subtractMoney } from '../numbers/money';
import { DRAWER_ACCOUNT } from '../shifts/drawer';
import { accountOf } from './accounts';
import type { PostedMoneyCount, PostedMoneyMove, PostedShift } from './posted-records';
import type { Topic } from './topics';
import { transfer, type RecordPosting } from './transfer';

/** A move is about the first of these that it touches: one topic as its `from`, one as its `to`. */
const MOVE_TOPICS: [PlaceKind, from: Topic, to: Topic][] = [
  ['opening', 'opening', 'opening'],
  ['tax', 'tax', 'tax'],
  ['loss', 'loss', 'loss'],
  ['income', 'income', 'income'],
  ['lender', 'borrowed', 'repaid'],
  ['supplier', 'suppliers', 'suppliers'],
  ['customer', 'customers', 'customers'],
  ['owner', 'capital', 'drawings'],
];

function topicOf({ from, to }: PostedMoneyMove): Topic {
  for (const [kind, asFrom, asTo] of MOVE_TOPICS) {
    if (placeKindOf(from) === kind) return asFrom;
    if (placeKindOf(to) === kind) return asTo;
  }
  return 'transfers';
}

/** The fee is an entry of its own on the money account, since in the cash flow it stands apart. */
export function moneyMovePostings(move: PostedMoneyMove): RecordPosting[] {
  if (move.cancelled) return [];
  const [from, to] = [accountOf(move.from, 'from'), accountOf(move.to, 'to')];
  const arrivesAsMoney = placeKindOf(move.to) === 'money';
  const moved = arrivesAsMoney ? move.amount : subtractMoney(move.amount, move.fee);
  return [
    ...transfer(topicOf(move), to, from, moved),
    ...transfer('fees', 'fees', arrivesAsMoney ? to : from, move.fee),
  ];
}

/** Shop and household share a purse, so what a count finds is the owner's unless it says not. */
export function moneyCountPostings(count: PostedMoneyCount): RecordPosting[] {
  if (count.cancelled) return [];
  const ownersSide = count.difference > 0 ? 'capital' : 'drawings';
  const later = count.asLoss ? 'cashDifference' : ownersSide;
  const other = count.isFirst ? 'opening' : later;
  return transfer(other, accountOf(count.accountId, 'to'), other, count.difference);
}

/** The float was the shop's cash already, so only what the count finds is posted. */
export function shiftPostings({ difference }: PostedShift): RecordPosting[] {
  return difference ? transfer('cashDifference', DRAWER_ACCOUNT, 'cashDifference', difference) : [];
}

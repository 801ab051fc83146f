import { findsById } from '../db/find-by-id';
import { insertOrReplace } from '../db/upsert';

const CANCELLING = ['cancelledAt', 'cancelledBy', 'cancelReason', 'changeSeq'] as const;

export const findMoneyMoves = findsById('moneyMoves');
export const findMoneyCounts = findsById('moneyCounts');

export const writeMoneyMoves = insertOrReplace('moneyMoves', ['id'], CANCELLING);
export const writeMoneyCounts = insertOrReplace('moneyCounts', ['id'], CANCELLING);

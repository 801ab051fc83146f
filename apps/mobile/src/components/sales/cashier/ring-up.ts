import {
  choicesOf,
  lookUpCode,
  orderOf,
  type CartLine,
  type Scanned,
  type ShelfItem,
} from '@cashier/core';
import { create } from 'zustand';
import { haptics } from '@/services/haptics';
import { device } from '@/stores/device';
import { currentShelf } from '@/stores/shelf';
import { addOrder } from '../cart/cart-actions';

export type ScanTrouble =
  | { kind: 'notForSale'; item: ShelfItem }
  | { kind: 'several'; matches: Scanned[] }
  | { kind: 'unknown'; code: string };

type Question = ScanTrouble | { kind: 'details'; item: ShelfItem; line: CartLine };

interface RingingUp {
  /** What keeps an item out of the cart, oldest first. They queue, since a scanner does not wait. */
  questions: (Question & { serial: number })[];
  lastScanned?: ShelfItem;
}

export const useRingingUp = create<RingingUp>(() => ({ questions: [] }));

let asked = 0;

function ask(question: Question): void {
  const { questions } = useRingingUp.getState();
  useRingingUp.setState({ questions: [...questions, { ...question, serial: asked++ }] });
}

export function dropQuestions(isDone: (question: Question) => boolean = () => true): void {
  const questions = useRingingUp.getState().questions.filter((question) => !isDone(question));
  useRingingUp.setState({ questions, lastScanned: undefined });
}

/** Adds an item, or asks for its price or its choices first. Answers whether it is in the cart. */
export function ringUp({ item, qty, price }: Scanned): boolean {
  const order = { ...orderOf(item), ...(price !== undefined && { price }) };
  const lacksPrice = item.openPrice && price === undefined;
  if (!lacksPrice && choicesOf(item, currentShelf().byId).length === 0) return addOrder(order, qty);
  ask({ kind: 'details', item, line: { ...order, qty } });
  return false;
}

export function ringUpScanned(scanned: Scanned): void {
  useRingingUp.setState({ lastScanned: ringUp(scanned) ? scanned.item : undefined });
}

const matchesOf = (code: string): Scanned[] =>
  lookUpCode(currentShelf(), code, device.session.getState().business?.scaleLabel);

export const isKnownCode = (code: string): boolean => matchesOf(code).length > 0;

export function ringUpCode(code: string): void {
  const known = matchesOf(code);
  const matches = known.filter(({ item }) => item.isForSale);
  if (matches[0] && matches.length === 1) return ringUpScanned(matches[0]);
  haptics.error();
  if (matches.length > 1) ask({ kind: 'several', matches });
  else ask(known[0] ? { kind: 'notForSale', item: known[0].item } : { kind: 'unknown', code });
}

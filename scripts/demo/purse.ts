import { randomUUID } from 'node:crypto';
import {
  contactPlace,
  paymentsOf,
  placeOfPayment,
  purchaseTotal,
  type ContactKind,
  type LocalDate,
  type Payload,
  type Place,
} from '@cashier/core';
import type { Action } from './cafe';

export const QRIS_FEE_PCT = 0.7;
export const DELIVERY_APP = {
  id: randomUUID(),
  name: 'Pesan Antar',
  method: 'ewallet',
  feePct: 20,
};
/** Each shift's takings go here, and whatever is bought for cash is paid from it. */
export const SAFE = { id: randomUUID(), name: 'Brankas', method: null };

const PEOPLE = {
  'Kantor Notaris': 'customer',
  'Pak Joko': 'customer',
  'Mbak Dewi': 'customer',
  'Mas Bayu': 'customer',
  'Arisan RT 04': 'customer',
  'Sangrai Gayo': 'supplier',
  'Grosir Makmur': 'supplier',
  'Pasar Pagi': 'supplier',
  'KUR Bank': 'lender',
} as const satisfies Record<string, ContactKind>;

export type Person = keyof typeof PEOPLE;

/** The café's people, and where its money should be, but for the drawer's differences. A debit is positive. */
export class Purse {
  private readonly ids = new Map(Object.keys(PEOPLE).map((name) => [name, randomUUID()]));
  private readonly balances = new Map<Place, number>();
  /** What each day's invoices on credit came to. */
  readonly bills: { place: Place; amount: number; dueDate: LocalDate }[] = [];
  readonly taxByMonth = new Map<string, number>();

  idOf(name: Person): string {
    return this.ids.get(name) ?? '';
  }

  placeOf(name: Person): Place {
    return contactPlace(PEOPLE[name], this.idOf(name));
  }

  held(place: Place): number {
    return this.balances.get(place) ?? 0;
  }

  lists(): Action[] {
    return [
      ['account.save', { id: 'ewallet', feePct: QRIS_FEE_PCT }],
      ['account.save', DELIVERY_APP],
      ['account.save', SAFE],
      ...Object.entries(PEOPLE).map(([name, kind]): Action => [
        'contact.save',
        { id: this.ids.get(name), name, kind },
      ]),
    ];
  }

  /** Follows a day's actions. A sale that is voided is left out. */
  follow(actions: readonly Action[], date: LocalDate): void {
    const idOf = ([, payload]: Action): string => (payload as { id: string }).id;
    const voided = actions.filter(([kind]) => kind === 'sale.void').map(idOf);
    for (const [kind, payload] of actions.filter((action) => !voided.includes(idOf(action)))) {
      if (kind === 'sale.create') this.sell(payload as Payload<typeof kind>, date);
      if (kind === 'sale.refund') this.add('cash', -(payload as Payload<typeof kind>).amount);
      if (kind === 'stock.purchase') this.buy(payload as Payload<typeof kind>);
      if (kind === 'expense.save') {
        const { paidFrom, amount = 0 } = payload as Payload<typeof kind>;
        this.add(paidFrom ?? 'owner', -amount);
      }
      if (kind === 'money.move') {
        const { from, to, amount, fee } = payload as Payload<typeof kind>;
        this.add(from, -amount);
        this.add(to, amount - (fee ?? 0));
      }
      if (kind === 'money.count') {
        const { accountId, counted } = payload as Payload<typeof kind>;
        this.balances.set(accountId, counted);
      }
    }
  }

  private add(place: Place, amount: number): void {
    this.balances.set(place, this.held(place) + amount);
  }

  private sell(sale: Payload<'sale.create'>, date: LocalDate): void {
    for (const payment of paymentsOf(sale)) {
      this.add(placeOfPayment(payment, sale.customerId ?? null), payment.amount - payment.fee);
    }
    const month = date.slice(0, 7);
    this.taxByMonth.set(month, (this.taxByMonth.get(month) ?? 0) + sale.tax);
  }

  private buy(purchase: Payload<'stock.purchase'>): void {
    const [place, amount] = [purchase.paidFrom ?? 'owner', purchaseTotal(purchase)];
    this.add(place, -amount);
    if (purchase.dueDate) this.bills.push({ place, amount, dueDate: purchase.dueDate });
  }
}

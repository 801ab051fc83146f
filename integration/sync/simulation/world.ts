import { randomUUID } from 'node:crypto';
import type { ItemKind } from '@cashier/core';
import { ignoreExpected } from '@/services/failure';
import type { PaidCart } from '@/services/outbox/writer';
import { openShiftOf } from '@/services/shifts/open-shift';
import type { Client } from '../../../apps/server/src/testing/client';
import { startMemoryServer, type MemoryServer } from '../support/memory-server';
import { cartOf, phoneOf, type Phone, type Sellable } from '../support/phone';
import { addProduct, addStaff, MINUTE, openShop } from '../support/shop';
import { Chance } from './chance';

export const OPENING_STOCK = 50;

export interface Till {
  phone: Phone;
  /** Who takes turns at it. */
  staff: Client[];
  /** A payment that the app never confirmed. Its cart is still on the screen. */
  unconfirmed?: PaidCart | undefined;
  /** How far the phone's clock is from the true time. */
  skewMs: number;
}

interface ConfirmedSale {
  cart: PaidCart;
  number: string;
  memberId: string;
  soldAt: number;
  shiftId: string | undefined;
}

const TERMS = [
  { taxRatePct: 0 },
  { taxRatePct: 11, unitSize: 6 },
  { taxRatePct: 10, taxIncluded: true, servicePct: 5, rounding: -35 },
];

/** A shop with three tills, and a plain account of what their screens have confirmed. */
export class World {
  readonly chance: Chance;
  server!: MemoryServer;
  owner!: Client;
  tills!: Till[];
  teaId!: string;
  /** Each item, with how much of which product one of it takes. */
  menu!: (Sellable & { takes: [productId: string, qty: number] })[];
  readonly confirmed = new Map<string, ConfirmedSale>();
  /** Every other change that a screen has confirmed, in the order in which they were made. */
  readonly changes: { kind: ItemKind; payload: any; shiftId: string | undefined }[] = [];
  backup: Buffer | undefined;
  /** How far the server's clock is from the true time. */
  serverSkewMs = 0;
  /** Requests that the network has yet to repeat. */
  readonly echoes: (() => Promise<unknown>)[] = [];
  readonly faults = new Map<string, number>();

  constructor(readonly seed: number) {
    this.chance = new Chance(seed);
  }

  get trueTime(): number {
    return this.server.now - this.serverSkewMs;
  }

  async open(): Promise<void> {
    this.server = await startMemoryServer();
    const owner = (this.owner = await openShop(this.server));
    const tea = await addProduct(owner, {}, OPENING_STOCK);
    const iced = await addProduct(owner, { recipe: [{ ingredientId: tea.id, qty: 0.5 }] });
    const items = [tea, iced].map(({ id }) => ({ productId: id, qty: 2 }));
    const pack = { id: randomUUID(), name: 'Paket', price: 35_000, items };
    await owner.apply('bundle.save', pack);
    this.teaId = tea.id;
    this.menu = [
      { ...tea, takes: [tea.id, 1] },
      { ...iced, takes: [tea.id, 0.5] },
      { ...pack, takes: [tea.id, 3] },
    ];
    const manager = await addStaff(owner, 'manager');
    const cashier = await addStaff(owner, 'cashier');
    this.server.advance(MINUTE);
    this.tills = [];
    for (const staff of [[owner], [manager, cashier], [cashier, manager]]) {
      this.tills.push({ phone: await phoneOf(staff[0]!), staff, skewMs: 0 });
    }
  }

  note(fault: string): void {
    this.faults.set(fault, (this.faults.get(fault) ?? 0) + 1);
  }

  setClocks(serverSkewMs = this.serverSkewMs): void {
    this.server.advance(serverSkewMs - this.serverSkewMs);
    this.serverSkewMs = serverSkewMs;
    for (const { phone, skewMs } of this.tills) phone.clockErrorMs = skewMs - serverSkewMs;
  }

  payloadsOf(kind: ItemKind): any[] {
    return this.changes.filter((change) => change.kind === kind).map(({ payload }) => payload);
  }

  idsOf(kind: ItemKind): string[] {
    return this.payloadsOf(kind).map(({ id }) => id);
  }

  standingDeliveries(): any[] {
    const all = this.payloadsOf('stock.in');
    return all.filter(({ id }) => !all.some(({ replaces }) => replaces === id));
  }

  /** One of the records that a till shows, chosen by the order in which they were made. */
  pickShown(ids: Iterable<string>, table: { get(id: string): unknown }): string | undefined {
    const shown = [...ids].filter((id) => table.get(id));
    return shown.length > 0 ? this.chance.pick(shown) : undefined;
  }

  async submit(
    { phone }: Till,
    kind: Exclude<ItemKind, 'sale.create'>,
    payload: object,
  ): Promise<void> {
    const shiftId = openShiftOf(phone.app)?.id;
    await phone.app.submit(kind, payload as never);
    this.changes.push({ kind, payload, shiftId });
  }

  private newCart({ phone: { records } }: Till): PaidCart | undefined {
    const { chance } = this;
    const offered = this.menu.filter(
      ({ id }) => records.products.get(id) ?? records.bundles.get(id),
    );
    if (offered.length === 0) return undefined;
    const cart = cartOf(chance.pick(offered), 1 + chance.below(3), chance.pick(TERMS));
    const customerId = this.pickShown(this.idsOf('contact.save'), records.contacts);
    if (!customerId || chance.below(3) > 0) return cart;
    const payments = [
      { method: 'credit' as const, amount: cart.total - 1000 },
      { method: 'cash' as const, amount: 1000 },
    ];
    return { ...cart, paymentMethod: 'credit', payments, customerId };
  }

  /** Pays a new cart, or again the one whose payment was never confirmed. */
  async sell(till: Till): Promise<void> {
    const cart = (till.unconfirmed ??= this.newCart(till));
    const sale = cart && (await till.phone.app.recordSale(cart).catch(ignoreExpected));
    if (!cart || !sale) return;
    const { number, memberId } = sale;
    const shiftId = sale.shiftId ?? undefined;
    this.confirmed.set(sale.id, { cart, number, memberId, shiftId, soldAt: this.trueTime });
    till.unconfirmed = undefined;
  }
}

import { randomUUID } from 'node:crypto';
import { ignoreExpected } from '@/services/failure';
import type { PaidCart } from '@/services/outbox/writer';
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
}

/** A shop with three tills, and a plain account of what their screens have confirmed. */
export class World {
  readonly chance: Chance;
  server!: MemoryServer;
  owner!: Client;
  tills!: Till[];
  teaId!: string;
  /** Each item, with how much tea one of it takes. */
  menu!: (Sellable & { tea: number })[];
  readonly confirmed = new Map<string, { cart: PaidCart; number: string; memberId: string }>();
  readonly voided = new Set<string>();
  delivered = 0;
  backup: Buffer | undefined;
  wasRestored = false;
  /** Requests that the network has yet to repeat. */
  readonly echoes: (() => Promise<unknown>)[] = [];
  readonly faults = new Map<string, number>();

  constructor(seed: number) {
    this.chance = new Chance(seed);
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
      { ...tea, tea: 1 },
      { ...iced, tea: 0.5 },
      { ...pack, tea: 3 },
    ];
    const manager = await addStaff(owner, 'manager');
    const cashier = await addStaff(owner, 'cashier');
    this.server.advance(MINUTE);
    this.tills = [];
    for (const staff of [[owner], [manager], [cashier, manager]]) {
      this.tills.push({ phone: await phoneOf(staff[0]!), staff });
    }
  }

  note(fault: string): void {
    this.faults.set(fault, (this.faults.get(fault) ?? 0) + 1);
  }

  /** Pays a new cart, or again the one whose payment was never confirmed. */
  async sell(till: Till): Promise<void> {
    const { chance } = this;
    const cart = (till.unconfirmed ??= cartOf(chance.pick(this.menu), 1 + chance.below(3)));
    const sale = await till.phone.app.recordSale(cart).catch(ignoreExpected);
    if (!sale) return;
    this.confirmed.set(sale.id, { cart, number: sale.number, memberId: sale.memberId });
    till.unconfirmed = undefined;
  }

  teaLeft(): number {
    let left = OPENING_STOCK + this.delivered;
    for (const [id, { cart }] of this.confirmed) {
      const { productId, bundleId, qty } = cart.lines[0]!;
      const item = this.menu.find((entry) => entry.id === (productId ?? bundleId))!;
      if (!this.voided.has(id)) left -= qty * item.tea;
    }
    return left;
  }
}

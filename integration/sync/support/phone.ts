import { randomUUID } from 'node:crypto';
import { saleTotals, type Charges, type Quantity, type Sale } from '@cashier/core';
import { createDevice, type Device } from '@/services/device';
import type { PaidCart } from '@/services/outbox/writer';
import { memoryPhotoFiles, memorySecrets } from '@/testing/memory-ports';
import type { Client, Target } from '../../../apps/server/src/testing/client';
import { Disk } from './disk';
import { dropConnection, FAKE_ADDRESS, FakeNetwork } from './fake-network';

export interface Sellable {
  id: string;
  name: string;
  price: number;
  items?: readonly unknown[];
}

const PLAIN = { taxRatePct: 0 };

type Terms = Charges & { rounding?: number; unitSize?: number };

export function cartOf(item: Sellable, qty = 1, { unitSize, ...charges }: Terms = PLAIN): PaidCart {
  const line = {
    id: randomUUID(),
    [item.items ? 'bundleId' : 'productId']: item.id,
    name: item.name,
    qty: qty as Quantity,
    unitPrice: item.price as never,
    tierApplied: false,
    unitSize,
  };
  const totals = saleTotals([line], null, charges);
  const total = totals.total + (charges.rounding ?? 0);
  const payment = { paymentMethod: 'cash', tendered: total, change: 0 } as const;
  return { id: randomUUID(), lines: [line], ...charges, ...totals, total, ...payment };
}

/** The app's real data layer on a disk, a clock and a network that a test controls. */
export class Phone {
  app!: Device;
  readonly network: FakeNetwork;
  clockErrorMs = 0;
  private run = { alive: false };

  constructor(
    private readonly server: Target,
    readonly disk = new Disk(),
    readonly tokens = new Map<string, string>(),
    readonly photos = new Map<string, Uint8Array<ArrayBuffer>>(),
  ) {
    this.network = new FakeNetwork(server);
  }

  get isAlive(): boolean {
    return this.run.alive;
  }

  kill(): void {
    this.run.alive = false;
  }

  /** Kills the app, if it is running, and opens it from what is stored. */
  async restart(): Promise<this> {
    this.kill();
    const run = (this.run = { alive: true });
    const secrets = memorySecrets(this.tokens);
    const ifAlive = <Result>(work: () => Result) => (run.alive ? work() : dropConnection());
    this.app = createDevice({
      storage: this.disk.open(() => run.alive),
      secrets: {
        get: secrets.get,
        set: async (key, value) => ifAlive(() => secrets.set(key, value)),
        remove: async (key) => ifAlive(() => secrets.remove(key)),
      },
      photoFiles: memoryPhotoFiles(this.photos),
      fetch: async (url, init) => ifAlive(() => this.network.fetch(url, init)),
      isOnline: () => run.alive && this.network.isOnline(),
      clock: () => this.server.now + this.clockErrorMs,
      newId: randomUUID,
      defaultServerAddress: FAKE_ADDRESS,
    });
    await this.app.open();
    await this.app.historyLoaded();
    return this;
  }

  openTab(): Promise<Phone> {
    return new Phone(this.server, this.disk, this.tokens, this.photos).restart();
  }

  async signIn({ session, password }: Client): Promise<this> {
    await this.app.signIn({ identity: session.user.identity, password });
    return this;
  }

  sell(item: Sellable, qty = 1): Promise<Sale> {
    return this.app.recordSale(cartOf(item, qty));
  }

  /** Syncs as the app does every few seconds, waiting out any pause. */
  tick(): Promise<void> {
    return this.app.sync.run();
  }

  sync(): Promise<void> {
    return this.app.sync.runNow();
  }

  get records() {
    return this.app.view.records;
  }

  get session() {
    return this.app.session.getState();
  }

  get status() {
    return this.app.sync.status.getState();
  }

  get unsent() {
    return this.app.outbox.unsent();
  }

  stockOf({ id }: { id: string }): number | undefined {
    return this.records.products.get(id)?.stockQty;
  }

  statusOf({ id }: { id: string }): string | undefined {
    return this.records.sales.get(id)?.status;
  }
}

export async function phoneOf(user: Client): Promise<Phone> {
  return (await new Phone(user.server).restart()).signIn(user);
}

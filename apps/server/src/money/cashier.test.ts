import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { bookkeeper, idOf } from '../testing/bookkeeper';
import { openShopForEachTest, shop } from '../testing/each-shop';
import { addStaff } from '../testing/shop';

openShopForEachTest();

describe('a cashier', () => {
  it('adds customers and takes their money, and no more', async () => {
    const cashier = await addStaff(shop.client, 'cashier');
    const sari = await bookkeeper(cashier).contact('customer');
    const paid = await bookkeeper(cashier).moveMoney(sari, 'bank', 5_000);
    const move = { from: sari, to: 'cash', amount: 5_000 };
    for (const [kind, fields] of [
      ['contact.save', { name: 'Toko', kind: 'supplier' }],
      ['contact.save', { id: idOf(sari), name: 'Someone else' }],
      ['money.move', { ...move, to: 'loss' }],
      ['money.move', { ...move, from: 'cash', to: sari }],
      ['money.move', { ...move, fee: 1 }],
      ['money.move', { ...move, replaces: paid }],
      ['money.move', { ...move, at: '2026-01-01T00:00:00Z' }],
    ] as const) {
      const { status } = await cashier.send(kind, { id: randomUUID(), ...fields });
      expect(status, JSON.stringify(fields)).toBe(403);
    }
  });

  it('gets no balance, supplier or loan', async () => {
    const cashier = await addStaff(shop.client, 'cashier');
    const [sari, turned] = [
      await shop.contact('customer'),
      await shop.contact('customer', 'Toko Maju'),
    ];
    const { cursor } = await cashier.pullFrom();
    await shop.record('contact.save', { id: idOf(turned), kind: 'supplier' });
    await shop.moveMoney(await shop.contact('lender', 'Koperasi'), 'bank', 7_771);
    await shop.moveMoney(`supplier:${idOf(sari)}`, 'opening', 7_772);
    await shop.countMoney(await shop.record('account.save', { name: 'BCA' }), 7_773);
    await shop.moveMoney('opening', sari, 12_000);

    for (const pulled of [await cashier.pullFrom(), await cashier.pullFrom(cursor)]) {
      expect(JSON.stringify(pulled)).toContain('"owes":12000');
      expect(JSON.stringify(pulled)).not.toMatch(/:777\d|Koperasi|Toko Maju|supplier|lender/);
    }
  });
});

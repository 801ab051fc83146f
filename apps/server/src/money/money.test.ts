import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { checkBooks } from '../books/check';
import { bookkeeper, salePayloadOf, type Bookkeeper } from '../testing/bookkeeper';
import { startServer, type TestServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

const HOUR = 3_600_000;
const JANUARY = ['2026-01-01', '2026-01-31'] as const;

let server: TestServer;
let shop: Bookkeeper;

beforeEach(async () => {
  server = await startServer();
  shop = bookkeeper(await openShop(server));
});
afterEach(async () => {
  const { assets, liabilities, equity } = await shop.balance();
  const faults = await checkBooks(server.database, shop.client.business.id);
  await server.close();
  expect([assets, faults]).toEqual([liabilities + equity, []]);
});

const idOf = (place: string) => place.split(':')[1]!;
const service = (price: number, fields = {}) =>
  shop.product({ price, trackStock: false, ...fields });
const spend = (amount: number, fields = {}) =>
  shop.record('expense.save', { date: '2026-01-15', category: 'Sewa', amount, ...fields });
const accounts = async () =>
  Object.fromEntries((await shop.balance()).accounts.map(({ id, balance }) => [id, balance]));

async function onCredit(customer: string, amount: number, terms = {}) {
  const sold = { paymentMethod: 'credit', customerId: idOf(customer), ...terms };
  return shop.sell([[await service(amount), 1]], sold);
}

describe('money and debts', () => {
  it('keeps a kasbon, its instalment and what is given up', async () => {
    const [rice, sari] = [await shop.product(), await shop.contact('customer')];
    await shop.stockIn(rice, 10, 6_000);
    await shop.sell([[rice, 5]], { paymentMethod: 'credit', customerId: idOf(sari) });
    await shop.moveMoney(sari, 'cash', 20_000);
    await shop.moveMoney(sari, 'loss', 5_000);
    expect(await shop.balance()).toMatchObject({ money: 20_000, receivables: 25_000 });
    expect(await shop.report()).toMatchObject({
      netProfit: 15_000,
      expenseBreakdown: [{ source: 'loss', amount: 5_000 }],
      paymentBreakdown: [{ method: 'credit', count: 1, amount: 50_000 }],
    });
    expect((await shop.client.pull()).contacts).toMatchObject([{ owes: 25_000 }]);
    expect(await shop.list(`/postings?place=${sari}`)).toMatchObject([
      { kind: 'money.move', amount: -5_000, balanceAfter: 25_000, other: 'loss' },
      { kind: 'money.move', amount: -20_000, balanceAfter: 30_000, other: 'cash' },
      { kind: 'sale.create', amount: 50_000, balanceAfter: 50_000, sale: { number: 'A-0001' } },
    ]);
  });

  it('holds a down payment as a deposit until the job is done', async () => {
    const sari = await shop.contact('customer');
    await shop.moveMoney(sari, 'cash', 200_000);
    expect(await shop.balance()).toMatchObject({ deposits: 200_000, receivables: 0 });
    expect((await shop.report()).sales).toBe(0);

    const payments = [
      { method: 'credit', amount: 200_000 },
      { method: 'cash', amount: 150_000 },
    ];
    await onCredit(sari, 350_000, { payments });
    expect(await shop.balance()).toMatchObject({ money: 350_000, deposits: 0, receivables: 0 });
    expect((await shop.report()).sales).toBe(350_000);
    expect(await shop.list('/debts')).toEqual([]);
    expect(await shop.list('/sales?paymentMethod=cash')).toHaveLength(1);
  });

  it('books what the household takes as drawings, not as a cost', async () => {
    const rice = await shop.product();
    await shop.stockIn(rice, 10, 6_000);
    await shop.sell([[rice, 5]]);
    await shop.moveMoney('cash', 'owner', 30_000);
    await shop.record('stock.out', { productId: rice.id, qty: 2, use: 'owner' });
    expect((await shop.report()).profit).toBe(20_000);
    expect(await shop.balance()).toMatchObject({ drawings: 42_000, money: 20_000, stock: 18_000 });
    expect(await shop.list('/postings?place=owner')).toMatchObject([
      { kind: 'stock.out', amount: 12_000, balanceAfter: -18_000 },
      { kind: 'money.move', amount: 30_000 },
      { kind: 'stock.in', amount: -60_000 },
    ]);
  });

  it("spreads a year's rent", async () => {
    await spend(10_000_000, { months: 12 });
    expect((await shop.report(...JANUARY)).expenses).toBe(833_333);
    expect((await shop.report('2026-02-01', '2026-02-28')).expenses).toBe(833_334);
    expect((await shop.balance('2026-02-28')).prepaid).toBe(8_333_333);
    expect((await shop.balance('2026-12-01')).prepaid).toBe(0);
    expect(await shop.list('/postings?category=sewa')).toHaveLength(12);
  });

  it('wears out a fridge that was bought on a loan, and the rest when it breaks', async () => {
    await shop.moveMoney(await shop.contact('lender'), 'bank', 4_800_000);
    const id = await spend(4_800_000, { paidFrom: 'bank', months: 48, equipment: true });
    expect(await shop.report(...JANUARY)).toMatchObject({
      expenses: 100_000,
      expenseBreakdown: [{ source: 'depreciation' }],
    });
    expect(await shop.balance('2026-01-31')).toMatchObject({
      equipment: 4_700_000,
      loans: 4_800_000,
    });
    expect(await shop.cashFlow(...JANUARY)).toMatchObject({
      operating: 0,
      investing: -4_800_000,
      financing: 4_800_000,
      profitToMoney: { profit: -100_000, equipment: -4_700_000, loans: 4_800_000, change: 0 },
    });

    await shop.record('expense.save', { id, endedOn: '2026-03-10' });
    expect((await shop.report('2026-03-10')).expenses).toBe(4_500_000);
    expect((await shop.balance('2026-03-10')).equipment).toBe(0);
  });

  it('counts only the coming parts of what was paid before these books', async () => {
    await spend(1_200_000, { date: '2025-11-10', months: 12, paidFrom: 'opening' });
    expect((await shop.report('2025-11-01', '2026-01-31')).expenses).toBe(0);
    expect(await shop.balance()).toMatchObject({ prepaid: 900_000, capital: 900_000 });
  });

  it("takes a delivery app's fees", async () => {
    const accountId = await shop.record('account.save', { name: 'GoFood', method: 'ewallet' });
    const payments = [{ method: 'ewallet', amount: 100_000, accountId, fee: 20_000 }];
    await shop.sell([[await service(100_000), 1]], { paymentMethod: 'ewallet', payments });
    await shop.moveMoney(accountId, 'bank', 80_000, { fee: 2_500 });
    expect(await shop.report()).toMatchObject({
      sales: 100_000,
      expenseBreakdown: [{ source: 'fees', amount: 22_500 }],
    });
    expect(await accounts()).toEqual({ cash: 0, bank: 77_500, ewallet: 0, [accountId]: 0 });
    expect((await shop.cashFlow()).operating).toBe(77_500);
    expect(await shop.list(`/postings?place=${accountId}`)).toMatchObject([
      { amount: -80_000, balanceAfter: 0 },
      { amount: 80_000, balanceAfter: 80_000 },
    ]);
  });

  it('lets a count stand when a sale from before it arrives', async () => {
    await shop.countMoney('cash', 500_000);
    await shop.sell([[await service(40_000), 1]], { at: server.now - HOUR });
    expect(await shop.balance()).toMatchObject({
      money: 500_000,
      capitalParts: { opening: 460_000 },
    });
    expect((await shop.report()).sales).toBe(40_000);
  });

  it('books a later count to the owner or as a loss, and as the first once that is cancelled', async () => {
    const first = await shop.countMoney('cash', 500_000);
    await shop.countMoney('cash', 470_000);
    await shop.countMoney('cash', 465_000, { asLoss: true });
    expect(await shop.balance()).toMatchObject({
      money: 465_000,
      drawings: 30_000,
      earnings: -5_000,
    });
    await shop.record('money.cancel', { id: first, reason: 'Mistyped' });
    expect(await shop.balance()).toMatchObject({ capital: 470_000, drawings: 0, earnings: -5_000 });
  });

  it('settles the oldest debt first, and finds it overdue from the next day', async () => {
    const sari = await shop.contact('customer');
    await onCredit(sari, 30_000, { dueDate: '2026-01-08', at: '2026-01-02T03:00:00Z' });
    await onCredit(sari, 20_000, { dueDate: '2026-01-22', at: '2026-01-03T03:00:00Z' });
    await shop.moveMoney(sari, 'cash', 10_000);
    const debt = { place: sari, name: 'Bu Sari', dueDate: '2026-01-08' };
    expect(await shop.list('/debts?on=2026-01-15')).toEqual([
      { ...debt, balance: 40_000, overdue: 20_000, due: 20_000 },
    ]);
    expect(await shop.list('/debts?on=2026-01-08')).toEqual([
      { ...debt, balance: 50_000, overdue: 0, due: 30_000 },
    ]);
    expect(await shop.list('/debts?on=2026-01-09')).toMatchObject([{ overdue: 30_000 }]);
  });

  it('counts wages once where recipes have them, and whole again after a void', async () => {
    const sale = await shop.sell([[await service(10_000, { extraCostPerUnit: 1_000 }), 300]]);
    await spend(2_000_000, { category: 'Gaji', covers: 'extra' });
    expect(await shop.report()).toMatchObject({
      expenses: 1_700_000,
      expenseBreakdown: [{ category: 'Gaji' }, { source: 'alreadyInCosts', amount: -300_000 }],
    });
    expect((await shop.balance()).capitalParts.unrecorded).toBe(0);
    expect((await shop.client.pull()).coversAnswers).toMatchObject([
      { id: 'wages', covers: 'extra' },
    ]);
    await shop.voidSale(sale);
    expect((await shop.report()).expenses).toBe(2_000_000);
  });

  it('counts goods once where their deliveries are entered as expenses', async () => {
    await shop.sell([[await shop.product({ purchaseCost: 6_000 }), 100]]);
    await spend(600_000, { category: 'Pasar', covers: 'goods' });
    expect(await shop.report()).toMatchObject({
      netProfit: 400_000,
      stockValuation: 0,
      belowZero: [{ qty: -100 }],
    });
  });

  it('compares a running month with as much of the last one', async () => {
    const tea = await service(100_000);
    server.setTime('2026-02-08T05:00:00Z');
    for (let day = Date.parse('2026-01-01T00:00+07:00'); day < server.now; day += 24 * HOUR) {
      for (const at of [day + 9 * HOUR, day + 18 * HOUR]) {
        if (at < server.now) await shop.sell([[tea, 1]], { at });
      }
    }
    expect(await shop.report('2026-02-01', '2026-02-28')).toMatchObject({
      sales: 1_500_000,
      previous: {
        from: '2026-01-01',
        to: '2026-01-08',
        until: '2026-01-08T05:00:00.000Z',
        sales: 1_500_000,
      },
    });
    expect((await shop.report('2026-02-07')).previous).toMatchObject({
      sales: 200_000,
      until: null,
    });
  });

  it('estimates the final tax above the threshold, and posts nothing for it', async () => {
    await shop.client.apply('business.update', { finalTaxPct: 0.5 });
    const job = await service(400_000_000);
    for (const month of ['03', '04', '05']) {
      await shop.sell([[job, 1]], {
        discount: 1_000,
        taxRatePct: 10,
        at: `2025-${month}-10T03:00:00Z`,
      });
    }
    await shop.moveMoney('cash', 'tax', 39_999_900, { at: '2025-04-12T03:00:00Z' });
    const year = await shop.client.get('/reports/tax?year=2025');
    expect(year).toMatchObject({
      turnover: 1_200_000_000,
      finalTax: 3_500_000,
      taxOwed: 79_999_800,
    });
    expect(year.months.slice(2, 5)).toMatchObject([
      { month: '2025-03', finalTax: 0, tax: 39_999_900, taxPaid: 0 },
      { finalTax: 1_500_000, taxPaid: 39_999_900 },
      { finalTax: 2_000_000 },
    ]);
  });
});

describe('corrections', () => {
  it('puts a correction in the place of what it replaces, once', async () => {
    const replaces = await shop.moveMoney('owner', 'cash', 600_000);
    await shop.countMoney('cash', 60_000);
    server.advance(HOUR);
    await shop.moveMoney('owner', 'cash', 60_000, { replaces });
    const again = { id: randomUUID(), from: 'owner', to: 'cash', amount: 1, replaces };
    expect((await shop.client.send('money.move', again)).error?.code).toBe('already_cancelled');
    expect(await shop.balance()).toMatchObject({
      money: 60_000,
      capitalParts: { capital: 60_000, opening: 0 },
    });
    expect((await shop.list('/money-moves')).map(({ cancelled }) => cancelled).sort()).toEqual([
      false,
      true,
    ]);
  });

  it('corrects how a sale was paid, as of its own time, but not its total', async () => {
    const sari = await shop.contact('customer');
    const id = await shop.sell([[await service(30_000), 1]], {
      tendered: 50_000,
      at: server.now - 24 * HOUR,
    });
    const correct = (amount: number) =>
      shop.client.send('sale.payments', {
        id,
        payments: [{ method: 'credit', amount }],
        customerId: idOf(sari),
      });
    expect([(await correct(20_000)).status, (await correct(30_000)).status]).toEqual([422, 200]);
    expect(await shop.balance('2026-01-14')).toMatchObject({ money: 0, receivables: 30_000 });
    expect(await shop.client.get(`/sales/${id}`)).toMatchObject({
      paymentMethod: 'credit',
      change: 0,
    });
  });

  it("refuses another business's contact or account, and places that make no sense", async () => {
    const other = bookkeeper(await openShop(server));
    const [stranger, account] = [
      await other.contact('customer'),
      await other.record('account.save', { name: 'X' }),
    ];
    const codes = [];
    for (const [from, to] of [
      [stranger, 'cash'],
      ['cash', account],
      ['cash', 'cash'],
      ['cash', 'income'],
      ['wallet', 'cash'],
    ]) {
      codes.push(
        (await shop.client.send('money.move', { id: randomUUID(), from, to, amount: 1 })).error
          ?.code,
      );
    }
    expect(codes).toEqual([
      'unknown_contact',
      'unknown_account',
      'same_place',
      'invalid_place',
      'invalid_place',
    ]);
    const sale = salePayloadOf([[await service(1), 1]], { customerId: idOf(stranger) });
    expect((await shop.client.send('sale.create', sale)).error?.field).toBe('customerId');
  });
});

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

it('keeps a debt overdue when a change of time zone moves it to the next day', async () => {
  const supplier = await shop.contact('supplier');
  const late = { at: '2026-01-10T16:00:00Z', dueDate: '2026-01-12' };
  await shop.moveMoney(supplier, 'opening', 30_000, late);
  const bill = { date: '2026-01-10', category: 'Gas', amount: 5000, paidFrom: supplier };
  await shop.record('expense.save', bill);
  await shop.client.apply('business.update', { timeZone: 'Asia/Jayapura' });

  expect(await shop.list('/debts')).toMatchObject([{ balance: 35_000, overdue: 30_000 }]);
});

import { randomUUID } from 'node:crypto';
import { localDateAt, shiftDate } from '@cashier/core';
import { expect, test } from 'vitest';
import { entriesOf } from '@/services/money/entries';
import { seededRandom } from '../../apps/server/src/testing/bookkeeper';
import { HOUR, MINUTE, shopWithPhone } from './support/shop';

const JAKARTA = 7 * 60;

async function shopWithDebts() {
  const shop = await shopWithPhone();
  const places = ['cash', 'bank'];
  for (const kind of ['customer', 'supplier', 'lender']) {
    const id = randomUUID();
    await shop.owner.apply('contact.save', { id, name: kind, kind });
    places.push(`${kind}:${id}`);
  }
  await shop.phone.sync();
  return { ...shop, places };
}

test.each([1, 2, 3])(
  'balances and entries read offline as the server then works them (seed %i)',
  async (seed) => {
    const { server, owner, phone, tea, places } = await shopWithDebts();
    const { records, app } = phone;
    const random = seededRandom(seed);
    const pick = <Choice>(choices: readonly Choice[]) =>
      choices[Math.floor(random() * choices.length)]!;
    const amount = () => 1000 * (1 + Math.floor(random() * 90));
    const standing = (table: 'moneyMoves' | 'moneyCounts') =>
      records[table].list().filter(({ cancelled }) => !cancelled) as any[];
    const submit = (kind: any, fields: object) => app.submit(kind, { id: randomUUID(), ...fields });
    const payer = () => pick(['cash', 'bank', 'owner', places[3]]);

    function ends() {
      const from = pick([...places, 'owner', 'income']);
      return { from, to: pick([...places, 'owner', 'tax'].filter((place) => place !== from)) };
    }
    const earlier = () => new Date(server.now - Math.floor(random() * 30 * HOUR)).toISOString();
    const ifAny = (rows: readonly any[], act: (row: any) => unknown) =>
      rows.length > 0 && act(pick(rows));
    const acts = [
      () => phone.sell(tea, 1),
      () => submit('money.move', { ...ends(), amount: amount(), fee: pick([0, 500]) }),
      () => submit('money.move', { ...ends(), amount: amount(), at: earlier() }),
      () => submit('money.count', { accountId: pick(['cash', 'bank']), counted: amount() }),
      () =>
        submit('stock.in', { productId: tea.id, qty: 2, totalCost: amount(), paidFrom: payer() }),
      () => {
        const date = shiftDate(localDateAt(server.now, JAKARTA), pick([0, -1]));
        return submit('expense.save', {
          date,
          category: 'Gas',
          amount: amount(),
          paidFrom: payer(),
          months: pick([null, 3]),
        });
      },
      () =>
        ifAny(records.expenses.list(), ({ id }) =>
          submit('expense.save', { id, amount: amount(), paidFrom: payer() }),
        ),
      () => ifAny(records.expenses.list(), ({ id }) => submit('expense.delete', { id })),
      () =>
        ifAny(standing('moneyMoves'), ({ id }) =>
          submit('money.move', { ...ends(), amount: amount(), replaces: id }),
        ),
      () =>
        ifAny(standing('moneyCounts'), ({ id, accountId }) =>
          submit('money.count', { accountId, counted: amount(), replaces: id }),
        ),
      () =>
        ifAny([...standing('moneyMoves'), ...standing('moneyCounts')], ({ id }) =>
          submit('money.cancel', { id, reason: 'Salah' }),
        ),
      () => ifAny(records.sales.list(), ({ id }) => submit('sale.void', { id, reason: 'Batal' })),
    ];

    const listed = () =>
      Promise.all(places.map(async (place) => (await owner.get(`/postings?place=${place}`)).items));
    const figuresOf = (entries: any[]) =>
      entries.flatMap(({ recordId, amount, balanceAfter }) =>
        amount ? [{ recordId, amount, balanceAfter }] : [],
      );
    const balances = () => [
      records.balances.list(),
      records.contacts
        .list()
        .map(({ owes, owed }) => [owes, owed?.supplier?.balance ?? 0, owed?.lender?.balance ?? 0]),
    ];

    for (let round = 0; round < 8; round++) {
      const stale = await listed();
      for (let step = 0; step < 7; step++) {
        server.advance(7 * MINUTE);
        await pick(acts)();
      }
      const onDevice = { records, overlay: app.view.overlay(), utcOffsetMinutes: JAKARTA };
      const entries = places.map((place, index) =>
        entriesOf(place, onDevice, { items: stale[index], hasMore: false }),
      );
      const predicted = balances();

      await phone.sync();
      expect(phone.unsent).toEqual([]);
      expect(predicted).toEqual(balances());
      expect(entries.map(figuresOf)).toEqual((await listed()).map(figuresOf));
    }
  },
);

test('a debt that is cancelled offline takes its own due date with it', async () => {
  const { phone, places } = await shopWithDebts();
  const supplier = places[3]!;
  const [early, late] = [randomUUID(), randomUUID()];
  const bill = (id: string, amount: number, dueDate: string) =>
    phone.app.submit('money.move', { id, from: supplier, to: 'opening', amount, dueDate } as any);
  await bill(early, 30_000, '2026-01-20');
  await bill(late, 20_000, '2026-02-20');
  await phone.sync();

  await phone.app.submit('money.cancel', { id: late, reason: 'Salah' });
  const due = () => phone.records.contacts.get(supplier.split(':')[1]!)!.owed!.supplier!.due;
  expect(due()).toEqual([{ dueDate: '2026-01-20', amount: 30_000 }]);
  await phone.sync();
  expect(due()).toEqual([{ dueDate: '2026-01-20', amount: 30_000 }]);
});

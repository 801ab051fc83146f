import { randomUUID } from 'node:crypto';
import { monthOf, percentOf, shiftDate, type Money, type Place } from '@cashier/core';
import type { SaleTerms } from '../../apps/server/src/testing/bookkeeper';
import type { Action } from './cafe';
import { pick, weekdayOf, type Day, type Deed } from './day';
import { FLOAT } from './drawer';
import { DELIVERY_APP, QRIS_FEE_PCT, SAFE, type Person } from './purse';

const KEPT_IN_SAFE = 1_500_000;
const REGULARS: Person[] = [
  'Kantor Notaris',
  'Kantor Notaris',
  'Pak Joko',
  'Mbak Dewi',
  'Mas Bayu',
];

/** Out of twenty sales. */
const WAYS_TO_PAY = Object.entries({ cash: 7, qris: 7, card: 3, transfer: 1, app: 2 }).flatMap(
  ([way, times]) => Array<string>(times).fill(way),
);

const MONTHLY_BILLS = [
  { dayOfMonth: 5, category: 'Listrik dan air', amount: 1_350_000 },
  { dayOfMonth: 10, category: 'Pulsa dan internet', amount: 350_000 },
  { dayOfMonth: 25, category: 'Gaji', amount: 9_600_000, note: 'Tiga karyawan', covers: null },
];

const record = (kind: Action[0], fields: object): Action => [kind, { id: randomUUID(), ...fields }];
const spend = (fields: object): Action => record('expense.save', fields);
const count = (accountId: string, counted: number): Action =>
  record('money.count', { accountId, counted });
const move = (from: Place, to: Place, amount: number, rest = {}): Action[] =>
  amount > 0 ? [record('money.move', { from, to, amount, ...rest })] : [];
const byManager = (hour: number, actions: Action[]): Deed[] =>
  actions.map((action) => ({ by: 'manager', hour, action }));
const roundDown = (amount: number, step: number): number => Math.floor(amount / step) * step;

export function paymentTerms(day: Day, total: number): SaleTerms {
  if (day.random() < 0.03) {
    const customerId = day.purse.idOf(pick(day, REGULARS));
    return { paymentMethod: 'credit', customerId, dueDate: shiftDate(day.date, 14) };
  }
  const way = pick(day, WAYS_TO_PAY);
  if (way === 'card' || way === 'transfer') return { paymentMethod: way };
  if (way === 'cash') {
    const note = pick(day, [100, 10_000, 50_000]);
    return { tendered: Math.ceil(total / note) * note };
  }
  const { id: accountId, feePct } =
    way === 'app' ? DELIVERY_APP : { id: 'ewallet', feePct: QRIS_FEE_PCT };
  return {
    payments: [
      { method: 'ewallet', amount: total, accountId, fee: percentOf(total as Money, feePct) },
    ],
  };
}

/** What the café had and owed when its books began. */
function openBooks({ purse, date }: Day): Action[] {
  const before = (months: number) => ({ date: monthOf(date, -months).from, paidFrom: 'opening' });
  return [
    count('cash', FLOAT),
    count(SAFE.id, KEPT_IN_SAFE),
    count('bank', 14_000_000),
    count('ewallet', 0),
    count(DELIVERY_APP.id, 0),
    ...move(purse.placeOf('KUR Bank'), 'opening', 22_000_000),
    spend({
      ...before(3),
      category: 'Sewa',
      amount: 54_000_000,
      months: 12,
      note: 'Sewa ruko setahun',
    }),
    spend({
      ...before(14),
      category: 'Peralatan',
      amount: 30_000_000,
      months: 60,
      equipment: true,
      note: 'Mesin espresso',
    }),
  ];
}

function monthly({ purse, date }: Day): Action[] {
  const dayOfMonth = Number(date.slice(8));
  const lastMonthsTax = purse.taxByMonth.get(monthOf(date, -1).from.slice(0, 7)) ?? 0;
  return [
    ...MONTHLY_BILLS.flatMap(({ dayOfMonth: due, ...bill }) =>
      due === dayOfMonth ? [spend({ ...bill, date, paidFrom: 'bank' })] : [],
    ),
    ...(dayOfMonth === 15 ? move('bank', 'tax', lastMonthsTax, { note: 'Pajak restoran' }) : []),
    ...(dayOfMonth === 20
      ? move('bank', purse.placeOf('KUR Bank'), 1_110_000, { fee: 110_000 })
      : []),
  ];
}

function weekly({ purse, date, daysLeft }: Day): Action[] {
  const settle = (name: Person, to: Place, share = 1): Action[] => {
    const place = purse.placeOf(name);
    return move(
      place,
      to,
      share === 1 ? purse.held(place) : roundDown(purse.held(place) * share, 10_000),
    );
  };
  const byWeekday: Record<number, () => Action[]> = {
    1: () => [
      ...move(SAFE.id, 'bank', roundDown(purse.held(SAFE.id) - KEPT_IN_SAFE, 100_000), {
        note: 'Setor tunai',
      }),
      ...move('ewallet', 'bank', purse.held('ewallet')),
      ...move(DELIVERY_APP.id, 'bank', purse.held(DELIVERY_APP.id), { fee: 2_500 }),
    ],
    2: () => [
      spend({ date, category: 'Gas', amount: 210_000, note: 'Tabung 12 kg', paidFrom: SAFE.id }),
    ],
    3: () => [
      spend({
        date,
        category: 'Kemasan',
        amount: 700_000,
        note: 'Gelas dan tutup',
        paidFrom: 'bank',
        covers: 'extra',
      }),
    ],
    // One regular falls behind in the last month, so that a debt is overdue.
    5: () => [
      ...settle('Kantor Notaris', 'bank'),
      ...settle('Mbak Dewi', 'ewallet'),
      ...settle('Pak Joko', SAFE.id, 0.7),
      ...(daysLeft > 30 ? settle('Mas Bayu', SAFE.id) : []),
    ],
    6: () => move('bank', 'owner', 1_500_000, { note: 'Belanja rumah' }),
  };
  return byWeekday[weekdayOf(date)]?.() ?? [];
}

function once({ purse, date, daysLeft }: Day): Action[] {
  if (daysLeft === 35) {
    return [
      spend({
        date,
        category: 'Peralatan',
        amount: 4_800_000,
        months: 48,
        equipment: true,
        note: 'Kulkas pajangan',
        paidFrom: 'bank',
      }),
    ];
  }
  if (daysLeft === 6) return move('income', SAFE.id, 85_000, { note: 'Jual minyak jelantah' });
  return daysLeft === 2
    ? move(purse.placeOf('Arisan RT 04'), SAFE.id, 300_000, { note: 'DP konsumsi' })
    : [];
}

/** Before opening, with the money as the night left it. */
export function morningMoney(day: Day): Deed[] {
  const due = day.purse.bills.filter(({ dueDate }) => dueDate === day.date);
  return [
    ...byManager(5.5, day.progress === 0 ? openBooks(day) : []),
    ...byManager(6.75, [
      ...weekly(day),
      ...monthly(day),
      ...once(day),
      ...due.flatMap(({ place, amount }) => move('bank', place, amount)),
    ]),
  ];
}

import { expect, test } from 'vitest';
import { meansFor } from './means';
import { settle, tenderFor } from './tender';

const paymentsFor = (owes, total) =>
  settle({ total, cashStep: 0 }, tenderFor({ owes }, total, [])).payments.map(
    ({ method, amount }) => `${method} ${amount}`,
  );

test('a deposit is proposed, as far as it goes', () => {
  expect(paymentsFor(-200_000, 350_000)).toEqual(['credit 200000', 'cash 150000']);
  expect(paymentsFor(-400_000, 350_000)).toEqual(['credit 350000']);
  expect(paymentsFor(5000, 350_000)).toEqual(['credit 350000']);
});

test('another customer does not pay with the first one’s deposit', () => {
  const { parts } = tenderFor({ owes: -200_000 }, 350_000, []);
  expect(tenderFor({ owes: 0 }, 350_000, parts)).toEqual({ parts: [], rest: { method: 'credit' } });
});

test('a method offers its usual account first, with the fee that is its own', () => {
  const accounts = [
    { id: 'bank', method: 'card', feePct: 1 },
    { id: 'app', method: 'ewallet', feePct: 20 },
    { id: 'old', method: 'ewallet', feePct: 0, archived: true },
  ];
  const offered = (method) => meansFor(method, accounts).map(({ account }) => account);
  expect(offered('card')).toEqual([{ id: 'bank', feePct: 1 }]);
  expect(offered('transfer')).toEqual([undefined]);
  expect(offered('ewallet')).toEqual([undefined, { id: 'app', feePct: 20 }]);
  expect(offered('cash')).toEqual([undefined]);
});

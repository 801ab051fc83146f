import { PROBLEMS, REFUSALS } from '@cashier/core';
import account from './account.json';
import catalog from './catalog.json';
import common from './common.json';
import expenses from './expenses.json';
import home from './home.json';
import people from './people.json';
import problems from './problems.json';
import reports from './reports.json';
import scanner from './scanner.json';
import stock from './stock.json';
import sync from './sync.json';
import till from './till.json';

const refusals = Object.fromEntries(
  Object.entries(REFUSALS).map(([code, [, text]]) => [code, text]),
) as Record<keyof typeof REFUSALS, string>;

export const english = {
  common,
  // Core words each problem for the API. The file beside this rewords a few for a shopkeeper.
  problems: { ...PROBLEMS, ...refusals, ...problems },
  account,
  till,
  scanner,
  catalog,
  stock,
  reports,
  home,
  expenses,
  people,
  sync,
};

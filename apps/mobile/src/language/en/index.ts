import { PROBLEMS, REFUSALS, reportNamesIn } from '@cashier/core';
import attendance from './attendance.json';
import auth from './auth.json';
import business from './business.json';
import catalog from './catalog.json';
import checks from './checks.json';
import common from './common.json';
import deletion from './deletion.json';
import expenses from './expenses.json';
import home from './home.json';
import imports from './imports.json';
import money from './money.json';
import pins from './pins.json';
import problems from './problems.json';
import purchases from './purchases.json';
import reports from './reports.json';
import sales from './sales.json';
import scanner from './scanner.json';
import settings from './settings.json';
import shifts from './shifts.json';
import stock from './stock.json';
import sync from './sync.json';

const refusals = Object.fromEntries(
  Object.entries(REFUSALS).map(([code, [, text]]) => [code, text]),
) as Record<keyof typeof REFUSALS, string>;

export const english = {
  common,
  // Core words each problem for the API. The file beside this rewords a few for a shopkeeper.
  problems: { ...PROBLEMS, ...refusals, ...problems },
  attendance,
  auth,
  business,
  catalog,
  checks,
  deletion,
  expenses,
  home,
  imports,
  money,
  pins,
  purchases,
  reports: { ...reports, names: reportNamesIn('en') },
  sales,
  scanner,
  settings,
  shifts,
  stock,
  sync,
};

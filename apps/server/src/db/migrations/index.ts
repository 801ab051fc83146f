import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { up as platform } from './001-platform';
import { up as books } from './002-books';
import { up as postings } from './003-postings';
import { up as ledger } from './004-ledger';
import { up as sync } from './005-sync';
import { up as people } from './006-people';
import { up as checks } from './007-checks';
import { up as money } from './008-money';
import { up as hosting } from './009-hosting';
import { up as selling } from './010-selling';
import { up as shifts } from './011-shifts';
import { up as pins } from './012-pins';
import { up as imports } from './013-imports';

/** In order of name. A released migration never changes. */
export const MIGRATIONS: Record<string, (db: Kysely<unknown>, engine: Engine) => Promise<void>> = {
  '001-platform': platform,
  '002-books': books,
  '003-postings': postings,
  '004-ledger': ledger,
  '005-sync': sync,
  '006-people': people,
  '007-checks': checks,
  '008-money': money,
  '009-hosting': hosting,
  '010-selling': selling,
  '011-shifts': shifts,
  '012-pins': pins,
  '013-imports': imports,
};

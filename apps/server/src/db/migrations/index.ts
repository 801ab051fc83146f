import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { up as platform } from './001-platform';

/** In order of name. A released migration never changes. */
export const MIGRATIONS: Record<string, (db: Kysely<unknown>, engine: Engine) => Promise<void>> = {
  '001-platform': platform,
};

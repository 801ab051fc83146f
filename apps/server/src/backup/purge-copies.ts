import { rm } from 'node:fs/promises';
import type Sqlite from 'better-sqlite3';
import { sha256 } from '../auth/secrets';
import type { Db } from '../db/database';
import type { Storage } from '../db/open';
import { filesOf } from '../db/private-files';
import { automaticBackups, replacedDatabases } from './kept-copies';
import { keysInDump } from './postgres';
import { copySqlite, firstColumn, isDamage, withFile } from './sqlite';
import { runApart, type Statement } from './sqlite-process';
import { writeWhole } from './write-whole';

type IsDeleted = (id: string) => boolean;

const BUSINESS_TABLES = `select tables.name from sqlite_schema tables, pragma_table_info(tables.name) columns
  where tables.type = 'table' and columns.name = 'businessId'`;
const ACCOUNT_COLUMNS = `select name from pragma_table_info('members')
  where name in ('userId', 'formerUserId')`;

// A copy may be of any version, so these name only what every version has.
const memberRemoval = (column: string): string[] => [
  `delete from photos where purpose = 'selfie'
   and memberId in (select id from members where ${column} = ?)`,
  `update attendance set photoKey = null
   where memberId in (select id from members where ${column} = ?)`,
  `update members set ${column} = null, identity = null, displayName = '', payNote = '', active = 0
   where ${column} = ?`,
];
const ACCOUNT_REMOVAL = [
  'delete from invitations where identity = (select identity from users where id = ?)',
  'delete from sessions where userId = ?',
  'delete from users where id = ?',
];

function removalsFrom(copy: Sqlite.Database, isDeleted: IsDeleted): Statement[] {
  const deletedIn = (table: string): string[] =>
    firstColumn(copy, `select id from ${table}`).filter(isDeleted);
  const businessRemoval = [
    ...firstColumn(copy, BUSINESS_TABLES).map(
      (name) => `delete from "${name}" where businessId = ?`,
    ),
    'delete from businesses where id = ?',
  ];
  const userRemoval = [
    ...firstColumn(copy, ACCOUNT_COLUMNS).flatMap(memberRemoval),
    ...ACCOUNT_REMOVAL,
  ];
  return [
    ...deletedIn('businesses').flatMap((id) => businessRemoval.map((sql): Statement => [sql, id])),
    ...deletedIn('users').flatMap((id) => userRemoval.map((sql): Statement => [sql, id])),
  ];
}

/** On a copy of the copy, so that a kill leaves it as it was. */
async function purgeSqlite(file: string, isDeleted: IsDeleted, signal: AbortSignal): Promise<void> {
  const removals = withFile(file, (copy) => removalsFrom(copy, isDeleted));
  if (removals.length === 0) return;
  await writeWhole(file, async (draft) => {
    await copySqlite(file, draft, signal);
    await runApart(draft, [['begin'], ...removals, ['commit'], ['vacuum']], signal);
  });
}

/** A dump cannot be edited. */
async function purgeDump(file: string, isDeleted: IsDeleted): Promise<void> {
  if ((await keysInDump(file, 'businesses')).some(isDeleted)) await rm(file);
}

/**
 * Takes purged businesses and deleted accounts out of the copies in the data folder. One that is
 * too damaged to be searched is removed if `hasJustPurged`.
 */
export async function purgeCopies(
  db: Db,
  { dataDir, databaseUrl }: Storage,
  { hasJustPurged, signal }: { hasJustPurged: boolean; signal: AbortSignal },
): Promise<void> {
  const notes = await db
    .selectFrom('purgedBusinesses')
    .select('idHash')
    .union(db.selectFrom('removedUsers').select('idHash'))
    .execute();
  if (notes.length === 0) return;
  const hashes = new Set(notes.map(({ idHash }) => idHash));
  const isDeleted: IsDeleted = (id) => hashes.has(sha256(id));

  if (databaseUrl) {
    for (const file of replacedDatabases(dataDir)) await purgeDump(file, isDeleted);
    return;
  }
  for (const file of [...automaticBackups(dataDir), ...replacedDatabases(dataDir)]) {
    try {
      await purgeSqlite(file, isDeleted, signal);
    } catch (error) {
      if (!isDamage(error)) throw error;
      if (hasJustPurged) for (const each of filesOf(file)) await rm(each, { force: true });
    }
  }
}

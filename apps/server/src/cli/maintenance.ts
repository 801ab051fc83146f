import { identityField, parseOrRefuse } from '@cashier/core';
import { newCode } from '../auth/secrets';
import { findUsers, newCredentials, replaceCredentials } from '../auth/users';
import { checkBooks, rebuildBooks } from '../books/check';
import type { Database } from '../db/database';
import { hasDatabase, withDatabase, type Storage } from '../db/open';

const PASSWORD_GROUPS = 3;

/** A mistyped folder must not pass for a sound, empty database. */
async function withExistingDatabase<T>(
  storage: Storage,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  if (hasDatabase(storage)) return withDatabase(storage, work);
  throw new Error(`There is no database in ${storage.dataDir}. Set DATA_DIR.`);
}

export function resetPassword(storage: Storage, typedIdentity: string): Promise<void> {
  return withExistingDatabase(storage, async (database) => {
    const identity = parseOrRefuse(identityField, typedIdentity);
    const users = await findUsers(database.db, identity);
    const [user] = users;
    if (!user) throw new Error(`No account has the identity ${identity}.`);
    if (users.length > 1 && user.identity !== identity) {
      const forms = users.map((each) => each.identity).join(' and ');
      throw new Error(`The accounts ${forms} share this number. Name one of them.`);
    }
    const password = newCode(PASSWORD_GROUPS);
    const credentials = await newCredentials(password);
    await database.write((db) => replaceCredentials(db, user, credentials));
    console.log(`Password: ${password}\nRecovery code: ${credentials.recoveryCode}`);
    console.log(
      'The account is signed out everywhere. With the code, its user can choose a password.',
    );
  });
}

/** Answers whether every business's books agree with their records, after the rebuild if any. */
export function checkAllBooks(storage: Storage, rebuild: boolean): Promise<boolean> {
  return withExistingDatabase(storage, async (database) => {
    const businesses = await database.db.selectFrom('businesses').select('id').execute();
    let differing = 0;
    for (const { id } of businesses) {
      let differences = await checkBooks(database, id);
      for (const difference of differences) console.log(`Business ${id}: ${difference}`);
      if (rebuild && differences.length > 0) {
        await rebuildBooks(database, id);
        differences = await checkBooks(database, id);
        console.log(`Business ${id}: rebuilt. Differences left: ${differences.length}.`);
      }
      if (differences.length > 0) differing += 1;
    }
    console.log(`Businesses checked: ${businesses.length}. With differences: ${differing}.`);
    return differing === 0;
  });
}

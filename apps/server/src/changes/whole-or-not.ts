import { execute, type Db } from '../db/database';
import { isOutage } from '../db/outage';

/** Undoes `work` if it throws, and answers with what it threw. An outage ends the transaction. */
export async function wholeOrNot(
  db: Db,
  work: () => Promise<void>,
): Promise<{ error: unknown } | undefined> {
  await execute(db, 'savepoint items');
  let failure: { error: unknown } | undefined;
  try {
    await work();
  } catch (error) {
    if (isOutage(error)) throw error;
    await execute(db, 'rollback to items');
    failure = { error };
  }
  await execute(db, 'release items');
  return failure;
}

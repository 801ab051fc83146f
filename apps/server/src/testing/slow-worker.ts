import { DAWN_OF_TIME, loadCounters } from '../books/counters';
import { beginChange } from '../changes/change-counter';
import { sumSomeDays } from '../item-totals/sum-days';
import { catchUp } from '../ledger/catch-up';
import { LedgerPass } from '../ledger/pass';
import { closePass } from '../ledger/work-ledgers';
import type { TestServer } from './server';

/** Works only so many marks, and leaves the books as if a long rework were still under way. */
export function workSlowly(server: TestServer, businessId: string, marks: number): Promise<void> {
  return server.database.write(async (db) => {
    const change = { db, now: server.now, ...(await beginChange(db, businessId)) };
    const counters = { ...(await loadCounters(db, businessId)), reworkFrom: 0 };
    const pass = new LedgerPass(change, counters, DAWN_OF_TIME);
    await catchUp(pass, () => marks-- > 0);
    pass.marks.mayHaveAny = true;
    await closePass(pass);
    await sumSomeDays(db, businessId, async () => true);
  });
}

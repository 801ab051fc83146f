// Works the marks of the storage and business that its argument names, and dies before it commits.
import { workSlice } from '../books/rework';
import { openDatabase } from '../db/open';

const { businessId, ...storage } = JSON.parse(process.argv[2]!);
const database = await openDatabase(storage);
const { writeWithOthers } = database;
database.writeWithOthers = (work, ...rest) =>
  writeWithOthers(
    async (db) => {
      const result = await work(db);
      process.kill(process.pid, 'SIGKILL');
      return result;
    },
    ...rest,
  );
await workSlice(database, businessId);

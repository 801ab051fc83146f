// Upgrades the storage that its argument describes, and dies before the last migration.
import { MIGRATIONS } from '../db/migrations';
import { openDatabase } from '../db/open';

const last = Object.keys(MIGRATIONS).sort().at(-1)!;
MIGRATIONS[last] = async () => void process.kill(process.pid, 'SIGKILL');
await openDatabase(JSON.parse(process.argv[2]!));

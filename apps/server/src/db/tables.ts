import type { AccountTables } from '../accounts/tables';
import type { AttendanceTables } from '../attendance/tables';
import type { BookTables } from '../books/tables';
import type { BusinessTables } from '../business/tables';
import type { DeviceTables } from '../devices/tables';
import type { MediaTables } from '../media/tables';
import type { SyncTables } from '../sync/tables';

type PlatformTables = AccountTables &
  AttendanceTables &
  BusinessTables &
  DeviceTables &
  MediaTables &
  SyncTables & {
    /** What the server keeps about itself. */
    settings: { name: 'signingSecret' | 'scrubDue'; value: string };
  };

export type Tables = PlatformTables & BookTables;

import type { AuthTables } from '../auth/tables';
import type { AttendanceTables } from '../attendance/tables';
import type { BackupTables } from '../backup/tables';
import type { BookTables } from '../books/tables';
import type { BusinessTables } from '../business/tables';
import type { CheckTables } from '../checks/tables';
import type { DeviceTables } from '../devices/tables';
import type { ImportTables } from '../imports/tables';
import type { MediaTables } from '../media/tables';
import type { PinTables } from '../pins/tables';
import type { ChangeTables } from '../changes/tables';

type PlatformTables = AuthTables &
  AttendanceTables &
  BackupTables &
  BusinessTables &
  CheckTables &
  DeviceTables &
  ImportTables &
  MediaTables &
  PinTables &
  ChangeTables & {
    /** What the server keeps about itself. */
    settings: { name: 'signingSecret' | 'scrubDue' | 'pendingRestore'; value: string };
  };

export type Tables = PlatformTables & BookTables;

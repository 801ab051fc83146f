import type { Flag } from '../db/values';

export interface RestoreRow {
  businessId: string;
  restoredAt: number;
  /** The change that noted it. */
  changeSeq: number;
  /** When a device last synced, by the backup. What came later is not in it. */
  backupSyncedAt: number | null;
  /** The replaced database could say who may sign in. */
  accountsKept: Flag;
}

export interface BackupTables {
  restores: RestoreRow;
  /** So that a restore can tell an account that was deleted from one that was lost. */
  removedUsers: { idHash: string };
}

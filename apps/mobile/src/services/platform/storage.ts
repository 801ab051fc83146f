import { Platform } from 'react-native';
import type { Storage } from '../storage/storage';
import { openValueFiles } from './phone-storage/files';
import { rows } from './phone-storage/rows';
import { rowsWithFiles } from './phone-storage/rows-with-files';
import { storageOver } from './phone-storage/storage-over';

// On iOS, AsyncStorage is itself plain files of any size, and keeps them out of iCloud's backups.
export const storage: Storage = storageOver(
  Platform.OS === 'android' ? rowsWithFiles(rows, openValueFiles) : rows,
);

import { openDatabaseAsync } from 'expo-sqlite';

import type { OpenRepository } from '@/services/records/repository';

import { limitFullWrites } from './limitFullWrites';
import { DATABASE_NAME } from './migrations';
import { openSqliteRepository } from './sqliteRepository';

export const openDeviceRepository: OpenRepository = async () => {
  const opened = await openSqliteRepository(await openDatabaseAsync(DATABASE_NAME));
  return opened === 'newerVersion' ? opened : limitFullWrites(opened);
};

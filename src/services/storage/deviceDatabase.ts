import { openDatabaseAsync } from 'expo-sqlite';

import type { OpenRepository } from '@/services/records/repository';

import { DATABASE_NAME } from './migrations';
import { openSqliteRepository } from './sqliteRepository';

export const openDeviceRepository: OpenRepository = async () =>
  openSqliteRepository(await openDatabaseAsync(DATABASE_NAME));

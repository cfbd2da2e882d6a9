import '@expo/metro-runtime';

import { registerApp } from '@/screens/root/registerApp';
import { clock } from '@/services/device/clock';
import { readLocale } from '@/services/device/locale';

import { createStandInDevice } from './standIns/device';
import { createMemoryRepository } from './standIns/repository';

// The clock is the real one: a person at the screen needs time to pass by itself.
const services = {
  ...createStandInDevice(readLocale()),
  clock,
  openRepository: async () => createMemoryRepository(),
};

registerApp(services, require.context('../app'));

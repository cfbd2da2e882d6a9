import '@expo/metro-runtime';

import { registerApp } from '@/screens/root/registerApp';
import { clock } from '@/services/device/clock';
import { readLocale } from '@/services/device/locale';
import type { Repository } from '@/services/records/repository';

import { withDemoPin } from './demoPin';
import { sampleHistory } from './sampleHistory';
import { createStandInDevice } from './standIns/device';
import { createMemoryRepository } from './standIns/repository';

const device = createStandInDevice(readLocale());

// The clock is the real one: a person at the screen needs time to pass by itself.
const services = {
  ...device,
  clock,
  async openRepository(): Promise<Repository> {
    const repository = createMemoryRepository();
    await repository.commit(sampleHistory(clock.wallMs()));
    return withDemoPin(repository, device.secrets);
  },
};

registerApp(services, require.context('../app'));

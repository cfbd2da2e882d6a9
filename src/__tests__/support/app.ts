import { checkpointSchema } from '@/services/records/checkpointSchema';
import { createRuntime } from '@/services/runtime/runtime';

import { createStandInDevice } from '@dev/standIns/device';
import { createMemoryRepository } from '@dev/standIns/repository';

/** The app's runtime on stand-ins. Launch it again on the same device and repository to reload. */
export async function launch({
  repository = createMemoryRepository(),
  device = createStandInDevice(),
} = {}) {
  const runtime = createRuntime(
    { ...device, openRepository: async () => repository },
    async () => checkpointSchema,
  );
  await runtime.loaded;
  return { runtime, repository, device };
}

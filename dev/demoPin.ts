import type { SecretsPort } from '@/services/ports';
import type { Repository } from '@/services/records/repository';
import { hashNewPin } from '@/services/runtime/data/pinHash';

export const DEMO_PIN = '2468';

/** Locks a stand-in repository, so that the PIN prompt can be tried without setting a PIN first. */
export async function withDemoPin(
  repository: Repository,
  secrets: SecretsPort,
): Promise<Repository> {
  await repository.commit([{ settings: { pinHash: await hashNewPin(DEMO_PIN, secrets) } }]);
  return repository;
}

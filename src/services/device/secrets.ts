import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

import type { SecretsPort } from '@/services/ports';

export type SaltStore = Pick<SecretsPort, 'readSalt' | 'writeSalt'>;

// Unlike `randomUUID`, `getRandomValues` also works on a page served over plain HTTP.
function randomId(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createSecrets(saltStore: SaltStore): SecretsPort {
  return {
    ...saltStore,
    sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    randomId,
  };
}

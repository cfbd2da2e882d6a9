import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

import type { SecretsPort } from '@/services/ports';

export type SaltStore = Pick<SecretsPort, 'readSalt' | 'writeSalt'>;

// Unlike `randomUUID`, `getRandomValues` also works on a page served over plain HTTP.
function randomHex(byteCount: number): string {
  const bytes = getRandomValues(new Uint8Array(byteCount));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createSecrets(saltStore: SaltStore): SecretsPort {
  return {
    ...saltStore,
    sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    randomId: () => randomHex(16),
    randomSeed: () => Number.parseInt(randomHex(4), 16),
  };
}

import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';

import type { SecretsPort } from '@/services/ports';

const digest = (text: string): string => bytesToHex(sha256(utf8ToBytes(text)));

/** Real SHA-256, with a salt kept in memory and the same "random" values on every run. */
export function createMemorySecrets(initialSalt: string | null = null): SecretsPort {
  let salt = initialSalt;
  let draws = 0;

  return {
    readSalt: async () => salt,
    async writeSalt(next) {
      salt = next;
    },
    sha256: async (text) => digest(text),
    randomId: () => digest(String(draws++)).slice(0, 32),
  };
}

import type { SaltStore } from '../secrets';

const KEY = 'infudojo.pinSalt';

/** A browser has no keychain. A salt need not be secret, only kept out of exports. */
export const browserSaltStore: SaltStore = {
  readSalt: async () => localStorage.getItem(KEY),
  writeSalt: async (salt) => localStorage.setItem(KEY, salt),
};

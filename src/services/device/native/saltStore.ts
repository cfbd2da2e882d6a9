import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SaltStore } from '../secrets';

const KEY = 'pinSalt';

export const nativeSaltStore: SaltStore = {
  readSalt: () => getItemAsync(KEY),
  writeSalt: (salt) => setItemAsync(KEY, salt),
};

import type { HardwareKeysPort } from '@/services/ports';

/** React Native gives an app no key events outside a text field. */
export const nativeKeys: HardwareKeysPort = {
  subscribe: () => () => {},
};

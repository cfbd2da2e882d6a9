import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DeviceServices } from '@/services/ports';

import { clock } from './clock';
import { haptics } from './haptics';

/** The ports that a browser implements in one way, and iOS and Android in another. */
export type PlatformServices = Omit<DeviceServices, 'clock' | 'haptics' | 'appVersion'>;

// With `import`, a browser would also download and run every native library.
const platform: { createPlatformServices(): PlatformServices } =
  Platform.OS === 'web' ? require('./browser/services') : require('./native/services');

export function createDeviceServices(): DeviceServices {
  return {
    ...platform.createPlatformServices(),
    clock,
    haptics,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}

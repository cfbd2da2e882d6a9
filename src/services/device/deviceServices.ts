import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DeviceServices } from '@/services/ports';

import { createBrowserAudio } from './browser/audio';
import { browserFiles } from './browser/files';
import { createBrowserKeys } from './browser/hardwareKeys';
import { browserSaltStore } from './browser/saltStore';
import { browserScreen } from './browser/screen';
import { createBrowserStorageConditions } from './browser/storageConditions';
import { clock } from './clock';
import { haptics } from './haptics';
import { readLocale } from './locale';
import { createNativeAudio } from './native/audio';
import { nativeFiles } from './native/files';
import { createNativeKeys } from './native/hardwareKeys';
import { nativeSaltStore } from './native/saltStore';
import { nativeScreen } from './native/screen';
import { nativeStorageConditions } from './native/storageConditions';
import { createSecrets } from './secrets';

export function createDeviceServices(): DeviceServices {
  const common = {
    clock,
    haptics,
    locale: readLocale(),
    appVersion: Constants.expoConfig?.version ?? '',
  };
  return Platform.OS === 'web'
    ? {
        ...common,
        audio: createBrowserAudio(),
        files: browserFiles,
        secrets: createSecrets(browserSaltStore),
        screen: browserScreen,
        hardwareKeys: createBrowserKeys(),
        storageConditions: createBrowserStorageConditions(),
      }
    : {
        ...common,
        audio: createNativeAudio(),
        files: nativeFiles,
        secrets: createSecrets(nativeSaltStore),
        screen: nativeScreen,
        hardwareKeys: createNativeKeys(),
        storageConditions: nativeStorageConditions,
      };
}

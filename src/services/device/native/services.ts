import type { PlatformServices } from '../deviceServices';
import { readLocale } from '../locale';
import { createSecrets } from '../secrets';
import { createNativeAudio } from './audio';
import { nativeFiles } from './files';
import { createNativeKeys } from './hardwareKeys';
import { nativeSaltStore } from './saltStore';
import { nativeScreen } from './screen';
import { nativeStorageConditions } from './storageConditions';

export function createPlatformServices(): PlatformServices {
  return {
    audio: createNativeAudio(),
    files: nativeFiles,
    secrets: createSecrets(nativeSaltStore),
    locale: readLocale(),
    screen: nativeScreen,
    hardwareKeys: createNativeKeys(),
    storageConditions: nativeStorageConditions,
  };
}

import type { PlatformServices } from '../deviceServices';
import { createSecrets } from '../secrets';
import { createBrowserAudio } from './audio';
import { browserFiles } from './files';
import { createBrowserKeys } from './hardwareKeys';
import { readBrowserLocale } from './locale';
import { browserSaltStore } from './saltStore';
import { browserScreen } from './screen';
import { createBrowserStorageConditions } from './storageConditions';

export function createPlatformServices(): PlatformServices {
  return {
    audio: createBrowserAudio(),
    files: browserFiles,
    secrets: createSecrets(browserSaltStore),
    locale: readBrowserLocale(),
    screen: browserScreen,
    hardwareKeys: createBrowserKeys(),
    storageConditions: createBrowserStorageConditions(),
  };
}

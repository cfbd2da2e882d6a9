import type { DeviceLocale, DeviceServices } from '@/services/ports';

import { createRecordingAudio, type RecordingAudio } from './audio';
import { createManualClock, type ManualClock } from './clock';
import { createMemoryFiles, type MemoryFiles } from './files';
import { createRecordingHaptics, type RecordingHaptics } from './haptics';
import { createScriptedKeys, type ScriptedKeys } from './hardwareKeys';
import { createRecordingScreen, type RecordingScreen } from './screen';
import { createMemorySecrets } from './secrets';
import {
  createScriptedStorageConditions,
  type ScriptedStorageConditions,
} from './storageConditions';

interface StandInDevice extends DeviceServices {
  audio: RecordingAudio;
  haptics: RecordingHaptics;
  files: MemoryFiles;
  clock: ManualClock;
  screen: RecordingScreen;
  hardwareKeys: ScriptedKeys;
  storageConditions: ScriptedStorageConditions;
}

const UNITED_STATES: DeviceLocale = { language: 'en', region: 'US', decimalMark: '.' };

export function createStandInDevice(locale = UNITED_STATES): StandInDevice {
  return {
    audio: createRecordingAudio(),
    haptics: createRecordingHaptics(),
    files: createMemoryFiles(),
    secrets: createMemorySecrets(),
    clock: createManualClock(),
    locale,
    screen: createRecordingScreen(),
    hardwareKeys: createScriptedKeys(),
    storageConditions: createScriptedStorageConditions(),
    appVersion: '0.0.0-dev',
  };
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { unlockAsync } from 'expo-screen-orientation';

import type { ScreenPort } from '@/services/ports';

import { bestEffort } from '../bestEffort';

const TAG = 'session';

export const nativeScreen: ScreenPort = {
  keepAwake() {
    void bestEffort(() => activateKeepAwakeAsync(TAG));
    return () => void bestEffort(() => deactivateKeepAwake(TAG));
  },
  allowRotation: () => void bestEffort(unlockAsync),
};

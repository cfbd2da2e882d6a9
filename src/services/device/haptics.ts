import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticsPort } from '@/services/ports';

import { bestEffort } from './bestEffort';

function vibrate(feedback: () => Promise<void>): void {
  // A browser refuses, and logs an error, until the first touch on the page has ended.
  if (Platform.OS === 'web' && navigator.userActivation?.hasBeenActive === false) return;
  void bestEffort(feedback);
}

export const haptics: HapticsPort = {
  key: () => vibrate(() => impactAsync(ImpactFeedbackStyle.Light)),
  refusal: () => vibrate(() => notificationAsync(NotificationFeedbackType.Warning)),
};

import { router } from 'expo-router';

/** The pump is the first screen of the stack, or takes the place of a deep link. */
export function showPump(): void {
  router.dismissTo('/');
}

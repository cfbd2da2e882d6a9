import type { ScreenPort } from '@/services/ports';

export interface RecordingScreen extends ScreenPort {
  awake: boolean;
  rotates: boolean;
}

export function createRecordingScreen(): RecordingScreen {
  const screen: RecordingScreen = {
    awake: false,
    rotates: false,
    keepAwake() {
      screen.awake = true;
      return () => (screen.awake = false);
    },
    allowRotation() {
      screen.rotates = true;
    },
  };
  return screen;
}

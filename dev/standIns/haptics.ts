import type { HapticsPort } from '@/services/ports';

export interface RecordingHaptics extends HapticsPort {
  calls: (keyof HapticsPort)[];
}

export function createRecordingHaptics(): RecordingHaptics {
  const calls: RecordingHaptics['calls'] = [];
  return { calls, key: () => calls.push('key'), refusal: () => calls.push('refusal') };
}

import type { Tone } from '@/components/theme';
import type { Feedback } from '@/services/practice/feedbackSchema';

export const VERDICT_TONES: Record<Feedback['verdict'], Tone> = {
  right: 'success',
  caught: 'caution',
  wrong: 'danger',
  skipped: 'neutral',
};

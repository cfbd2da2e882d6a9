import type { Brief } from '@/services/practice/brief';
import type { Feedback } from '@/services/practice/feedbackSchema';
import type { SetRecord } from '@/services/practice/progress';
import type { CodeFault } from '@/services/practice/setWork';
import type { SkillChoice } from '@/services/practice/skills';

/** Where an order came from. `position` counts from 1. */
export type Origin = { choice: SkillChoice } | { code: string; position: number };

export type PracticeSheet =
  | { kind: 'order'; brief: Brief }
  /** In set work a stray tap would cost a mark, so questioning an order asks first. */
  | { kind: 'question' }
  /** `set` is the result that it was opened from. */
  | { kind: 'feedback'; feedback: Feedback; set?: SetRecord }
  | { kind: 'result'; set: SetRecord };

export interface DeskState {
  task: { brief: Brief; origin: Origin } | null;
  isNotFlowing: boolean;
  /** What can be read about the order just answered. Null in the middle of a set. */
  outcome: PracticeSheet | null;
  sheet: PracticeSheet | null;
  typedCode: string;
  refusal: CodeFault | 'tooLong' | 'digitsOnly' | 'stillLoading' | 'noDrug' | null;
}

export const CLEAR_DESK: DeskState = {
  task: null,
  isNotFlowing: false,
  outcome: null,
  sheet: null,
  typedCode: '',
  refusal: null,
};

/** The guided walk and a finished set lead back to the skills. */
export function hasNextOrder({ task, outcome }: DeskState): boolean {
  return task !== null && task.brief.skill !== 'first' && outcome?.kind !== 'result';
}

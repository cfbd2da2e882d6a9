import { z } from 'zod';

import { groupBy } from '@/utils/groupBy';

import { feedbackSchema, type Feedback } from './feedbackSchema';
import { CODE_LENGTH, SET_LENGTH } from './setWork';
import { isSameKind, SKILLS, TWISTS, type Skill } from './skills';

export const PROGRESS_KEY = 'practiceProgress';

const SETS_KEPT = 10;
/** A missed kind comes back after this many other orders. */
const ORDERS_BETWEEN = 1;

const count = z.int().nonnegative();
const scoreSchema = z.object({ tried: count, right: count });

const setSchema = z.object({
  code: z.string().length(CODE_LENGTH).regex(/^\d+$/),
  /** Counts from 1, for each code on this device. */
  attempt: count,
  startedAt: z.number(),
  answeredAt: z.number(),
  answers: z.array(feedbackSchema).max(SET_LENGTH),
});

export const progressSchema = z.object({
  /** With the scores it fixes the next order, which is therefore still there after leaving. */
  seed: z.string(),
  scores: z.partialRecord(z.enum(SKILLS), scoreSchema),
  missed: z.array(z.object({ skill: z.enum(SKILLS), twist: z.enum(TWISTS), wait: count })),
  /** Newest first. */
  sets: z.array(setSchema),
});

export type Progress = z.infer<typeof progressSchema>;
type Score = z.infer<typeof scoreSchema>;
export type SetRecord = z.infer<typeof setSchema>;

export function noProgress(seed: string): Progress {
  return { seed, scores: {}, missed: [], sets: [] };
}

export function scoreIn({ scores }: Progress, skill: Skill): Score {
  return scores[skill] ?? { tried: 0, right: 0 };
}

export function afterAnswer(progress: Progress, { brief, verdict }: Feedback): Progress {
  const { skill, twist } = brief;
  const { tried, right } = scoreIn(progress, skill);
  const isRight = verdict === 'right';
  const others = progress.missed
    .filter((kind) => !isSameKind(kind, brief))
    .map((kind) => ({ ...kind, wait: Math.max(0, kind.wait - 1) }));
  return {
    ...progress,
    scores: { ...progress.scores, [skill]: { tried: tried + 1, right: right + Number(isRight) } },
    missed: isRight ? others : [...others, { skill, twist, wait: ORDERS_BETWEEN }],
  };
}

export function isFinished({ answers }: SetRecord): boolean {
  return answers.length === SET_LENGTH;
}

export function countRight({ answers }: SetRecord): number {
  return answers.filter(({ verdict }) => verdict === 'right').length;
}

/** The latest attempt at a code. */
export function setWithCode({ sets }: Progress, code: string): SetRecord | undefined {
  return sets.find((set) => set.code === code);
}

/** A code that is under way goes on, and one that was finished starts another attempt. */
export function withSetOpen(progress: Progress, code: string, now: number): Progress {
  const last = setWithCode(progress, code);
  if (last && !isFinished(last)) return progress;
  const attempt = (last?.attempt ?? 0) + 1;
  const opened = { code, attempt, startedAt: now, answeredAt: now, answers: [] };
  return { ...progress, sets: [opened, ...progress.sets].slice(0, SETS_KEPT) };
}

/** The scores move only once the set is over, since they would give each verdict away. */
export function afterSetAnswer(
  progress: Progress,
  code: string,
  answer: Feedback,
  now: number,
): Progress {
  const open = setWithCode(progress, code);
  if (!open || isFinished(open)) return progress;
  const set = { ...open, answeredAt: now, answers: [...open.answers, answer] };
  const noted = { ...progress, sets: progress.sets.map((each) => (each === open ? set : each)) };
  return isFinished(set) ? set.answers.reduce(afterAnswer, noted) : noted;
}

/** For a restored backup: of each skill and each set, whichever has got further is kept. */
export function mergeProgress(own: Progress | null, restored: Progress): Progress {
  if (!own) return restored;
  const scores = { ...own.scores };
  for (const skill of SKILLS) {
    const score = scoreIn(restored, skill);
    if (score.tried > scoreIn(own, skill).tried) scores[skill] = score;
  }
  const furthestFirst = [...own.sets, ...restored.sets].sort(
    (a, b) => b.startedAt - a.startedAt || b.answers.length - a.answers.length,
  );
  const sets = groupBy(furthestFirst, (set) => [set.code, set.startedAt]).map(([set]) => set);
  const kinds = groupBy([...own.missed, ...restored.missed], (kind) => [kind.skill, kind.twist]);
  return { ...own, scores, sets, missed: kinds.map(([kind]) => kind) };
}

import type { Check } from '@/services/scenario/checkSchema';
import type { SessionEvent } from '@/services/session/eventLog';

import type { Run } from '../run';
import { hasCode } from '../standingEvents';
import { judgeAction, judgeCount, judgeSequence } from './actionChecks';
import { metIf, type CheckResult, type Judgement } from './checkResult';
import { judgeExcess, judgeGap, judgeVolume } from './deliveryChecks';
import { judgeSetAsOrdered } from './orderCheck';
import { judgeSet } from './setCheck';

/** The instructor's latest rating of each observed check. */
type Ratings = ReadonlyMap<string, boolean | null>;

/** A tick stands whenever it was made: Previous does not take it back. */
export function ratingsOf(log: readonly SessionEvent[]): Ratings {
  const ticks = log.filter(hasCode('observed'));
  return new Map(ticks.map(({ detail }) => [detail.checkId, detail.met]));
}

function judge(run: Run, check: Check, ratings: Ratings): Judgement {
  switch (check.kind) {
    case 'set':
      return judgeSet(run, check);
    case 'setAsOrdered':
      return judgeSetAsOrdered(run);
    case 'action':
      return judgeAction(run, check);
    case 'sequence':
      return judgeSequence(run, check);
    case 'count':
      return judgeCount(run, check);
    case 'gap':
      return judgeGap(run, check);
    case 'excess':
      return judgeExcess(run, check);
    case 'volume':
      return judgeVolume(run, check);
    case 'observed': {
      const met = ratings.get(check.id) ?? null;
      const evidence = { code: 'none' } as const;
      return met === null ? { verdict: 'notRated', evidence } : metIf(met, evidence);
    }
  }
}

/** The checks that the scenario was run with, in its order. */
export function judgeChecks(run: Run, ratings: Ratings = new Map()): CheckResult[] {
  return (run.scenario?.checks ?? []).map((check) => ({ check, ...judge(run, check, ratings) }));
}

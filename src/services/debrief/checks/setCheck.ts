import type { SessionEvent } from '@/services/session/eventLog';

import { countsFrom, deadlineOf, wasHurried, type Deadline } from '../moments';
import type { Run } from '../run';
import { hasCode } from '../standingEvents';
import { metIf, notReached, type Judgement } from './checkResult';
import { attemptsAt, type Attempt, type SetCheck } from './setAttempts';

/** The orders for the check's channel and segment that came by its deadline. */
function ordersBy(run: Run, { slot, segment }: SetCheck, dueMs: number): SessionEvent[] {
  return run.events.filter(hasCode('orderGiven')).filter(({ pumpMs, detail }) => {
    const { prescription } = detail.order;
    const covers = prescription?.segment === segment && prescription.slots.includes(slot);
    return covers && pumpMs <= dueMs;
  });
}

/** The order that Next brought ahead of a deadline which was meant for the one before it. */
function hastenedOrder(run: Run, check: SetCheck, due: Deadline): SessionEvent | undefined {
  if (!due.anchor) return undefined;
  return ordersBy(run, check, due.atMs).find(({ seq, pumpMs }) =>
    due.skips.some(({ event, ms }) => event.seq < seq && (ms === 0 || pumpMs >= due.scriptedMs)),
  );
}

/** What ran before a hold does not answer a deadline that counts from that hold. */
function answersTo(run: Run, check: SetCheck, due: Deadline): Attempt[] {
  const holdSeq = countsFrom(due, 'holdStarted', check.slot);
  const made = attemptsAt(run, check).filter(
    ({ wrong, event }, index, all) =>
      wrong && event.seq > holdSeq && (all[index + 1]?.event.seq ?? Infinity) > due.orderSeq,
  );
  return check.asOrdered ? made.slice(-1) : made;
}

/** The instructor's haste excuses a setting that was not made, but not a wrong one. */
function judgeNeverRight(run: Run, check: SetCheck, due: Deadline, all: Attempt[]): Judgement {
  const hastened = hastenedOrder(run, check, due);
  const attempts = all.filter(({ event }) => event.seq < (hastened?.seq ?? Infinity));
  const hasTried = attempts.some(
    ({ event }) => event.by === 'learner' && event.seq > (due.anchor?.seq ?? 0),
  );
  if (!hasTried && (hastened || wasHurried(run, due))) {
    return notReached({ code: 'instructorStepped' });
  }
  const inTime = attempts.filter(({ event }) => event.pumpMs <= due.atMs);
  const wrong = (inTime.at(-1) ?? attempts[0])?.wrong;
  return metIf(false, wrong ? { code: 'differs', wrong } : { code: 'notDone' });
}

export function judgeSet(run: Run, check: SetCheck): Judgement {
  const due = deadlineOf(run, check.by);
  const opens = check.from && deadlineOf(run, check.from);
  if (check.from && !opens) return notReached({ code: 'neverCame', moment: check.from });
  if (!due) return notReached({ code: 'neverCame', moment: check.by });

  const attempts = answersTo(run, check, due);
  const right = attempts.find(({ wrong }) => wrong?.length === 0)?.event;
  const atMs = right?.pumpMs;
  if (atMs !== undefined && opens && atMs < opens.atMs) {
    return metIf(false, { code: 'early', atMs, opensMs: opens.atMs });
  }
  if (atMs !== undefined && atMs <= due.atMs) return metIf(true, { code: 'done', atMs });
  const wasOverruled = ordersBy(run, check, due.atMs).some(({ by }) => by === 'instructor');
  if (wasOverruled || (right && wasHurried(run, due, right))) {
    return notReached({ code: 'instructorStepped' });
  }
  if (atMs !== undefined) return metIf(false, { code: 'late', atMs, dueMs: due.atMs });
  if (!due.passed) return notReached({ code: 'endedEarly' });
  return judgeNeverRight(run, check, due, attempts);
}

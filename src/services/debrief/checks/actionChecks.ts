import type { Slot } from '@/services/pump/slots';
import type { LearnerAction } from '@/services/scenario/learnerActions';
import type { SessionEvent } from '@/services/session/eventLog';

import type { AlarmResponse } from '../alarmResponses';
import { hadNoTime } from '../expectations';
import { countsFrom, deadlineOf, wasHurried } from '../moments';
import type { Run } from '../run';
import { metIf, notReached, type CheckOf, type Judgement } from './checkResult';

/** The actions that have nothing left to do once the instructor has cleared an alarm's cause. */
const FIXES: readonly LearnerAction[] = [
  'doorClosed',
  'clampOpened',
  'airCleared',
  'lineChecked',
  'lineFixed',
  'containerHung',
];

const STOPS: readonly LearnerAction[] = ['paused', 'holdStarted', 'channelOff'];

/** SILENCE and the mains lead belong to every channel. */
function isOn({ moduleSlot }: SessionEvent, slot: Slot | null): boolean {
  return slot === null || moduleSlot === null || moduleSlot === slot;
}

function isDoneForLearner(
  { by, detail, moduleSlot }: SessionEvent,
  action: LearnerAction,
): boolean {
  if (by !== 'instructor') return false;
  if (detail.code === 'powerSet') return action === 'mainsConnected' && detail.source === 'mains';
  if (detail.code !== 'faultRemoved') return detail.code === action;
  return moduleSlot === null ? action === 'mainsConnected' : FIXES.includes(action);
}

export function judgeAction(run: Run, check: CheckOf<'action'>): Judgement {
  const due = deadlineOf(run, check.by);
  if (!due) return notReached({ code: 'neverCame', moment: check.by });
  // A channel that was stopped before the start that the time counts from has run since.
  const startSeq = STOPS.includes(check.action) ? countsFrom(due, 'started', check.slot) : 0;
  const sinceSeq = Math.max(due.orderSeq, startSeq);
  const events = run.events.filter((event) => event.seq > sinceSeq && isOn(event, check.slot));
  const done = events.find(({ by, detail }) => by === 'learner' && detail.code === check.action);
  if (done && done.pumpMs <= due.atMs) return metIf(true, { code: 'done', atMs: done.pumpMs });
  if (events.some((event) => event.pumpMs <= due.atMs && isDoneForLearner(event, check.action))) {
    return notReached({ code: 'instructorStepped' });
  }
  if (due.passed && wasHurried(run, due, done)) return notReached({ code: 'instructorStepped' });
  if (done) return metIf(false, { code: 'late', atMs: done.pumpMs, dueMs: due.atMs });
  return due.passed ? metIf(false, { code: 'notDone' }) : notReached({ code: 'endedEarly' });
}

interface Episode {
  first: AlarmResponse;
  last: AlarmResponse;
  /** How many of the actions have come, in order. */
  done: number;
  /** The channel was restarted out of turn, and nothing after that makes up for it. */
  broken: boolean;
}

/** Programming the channel afresh restarts it too. */
function noteAction(
  episode: Episode,
  actions: readonly LearnerAction[],
  { detail }: SessionEvent,
): void {
  const [next, ...later] = actions.slice(episode.done);
  const restarts = detail.code === 'restarted' || detail.code === 'started';
  if (detail.code === next || (restarts && next === 'restarted')) episode.done += 1;
  else if (restarts && later.includes('restarted')) episode.broken = true;
}

/** A fault that comes back before the channel is restarted belongs to the same episode. */
function episodesOf(run: Run, check: CheckOf<'sequence'>): Episode[] {
  const episodes: Episode[] = [];
  for (const alarm of run.alarms) {
    if (alarm.kind !== check.alarm || !isOn(alarm.raised, check.slot)) continue;
    const latest = episodes.at(-1);
    if (latest && latest.last.ended?.seq === alarm.raised.seq - 1) latest.last = alarm;
    else episodes.push({ first: alarm, last: alarm, done: 0, broken: false });
  }

  let index = -1;
  for (const event of run.events) {
    if (event === episodes[index + 1]?.first.raised) index += 1;
    const episode = episodes[index];
    if (!episode || episode.broken) continue;
    if (event.by === 'learner' && isOn(event, check.slot))
      noteAction(episode, check.actions, event);
  }
  return episodes;
}

export function judgeSequence(run: Run, check: CheckOf<'sequence'>): Judgement {
  const episodes = episodesOf(run, check);
  if (episodes.length === 0) return notReached({ code: 'noAlarm' });
  for (const { first, last, done } of episodes) {
    const missing = check.actions[done];
    const hadTheChance = !last.fixedForLearner && (last.ended || run.ending === 'completed');
    if (!missing || !hadTheChance) continue;
    const after = check.actions[done - 1] ?? null;
    return metIf(false, { code: 'outOfOrder', atMs: first.raised.pumpMs, missing, after });
  }
  const alarms = episodes.filter(({ done }) => done === check.actions.length).length;
  if (alarms > 0) return metIf(true, { code: 'inOrder', alarms });
  const wasHelped = episodes.some(({ last }) => last.fixedForLearner);
  return notReached({ code: wasHelped ? 'instructorStepped' : 'endedEarly' });
}

/** How often the learner did something. A slip that was caught before any delivery is not counted. */
export function tally(
  run: Run,
  code: CheckOf<'count'>['event'],
): { times: number; caught: number } {
  if (code !== 'labelMismatch' && code !== 'override') {
    const events = run.events.filter(({ by, detail }) => by === 'learner' && detail.code === code);
    return { times: events.length, caught: 0 };
  }
  const slips = run.slips.filter(({ event }) => event.detail.code === code);
  const times = slips.filter((slip) => slip.reachedPatient).length;
  return { times, caught: slips.length - times };
}

export function judgeCount(run: Run, check: CheckOf<'count'>): Judgement {
  const { times, caught } = tally(run, check.event);
  const wasCutShort =
    !deadlineOf(run, { after: 'end' })?.passed ||
    run.courses.some((course) => hadNoTime(run, course));
  if (times < check.times && wasCutShort) return notReached({ code: 'endedEarly' });
  return metIf(times === check.times, { code: 'counted', times, caught });
}

import fc from 'fast-check';

import { guideStep } from '@/services/practice/guide';
import { nextExercise } from '@/services/practice/nextExercise';
import { afterAnswer, mergeProgress, noProgress, withSetOpen } from '@/services/practice/progress';
import { stageOf } from '@/services/practice/stage';
import { HARD_KEYS } from '@/services/pump/commands';

import { anExercise, attempt, builtInBook } from '../../support/student';

const next = (progress, choice) => nextExercise(builtInBook, progress, choice).brief;
const answered = (progress, brief, verdict) => afterAnswer(progress, { brief, verdict });

test.each(['weight', 'mixed'])(
  'in %s, a missed kind comes back after one other order',
  (choice) => {
    const { brief } = anExercise('weight', 'pounds');
    const missed = answered(noProgress('a'), brief, 'wrong');
    const later = answered(missed, anExercise('fluids').brief, 'right');
    const again = next(later, choice);
    expect(again).toMatchObject({ skill: 'weight', twist: 'pounds' });
    expect(answered(later, again, 'right').missed).toEqual([]);
  },
);

test('a skill starts with plain orders, and then brings its traps', () => {
  let progress = noProgress('a');
  const twists = Array.from({ length: 40 }, () => {
    const brief = next(progress, 'weight');
    progress = answered(progress, brief, 'right');
    return brief.twist;
  });
  expect(twists.slice(0, 2)).toEqual(['plain', 'plain']);
  expect(new Set(twists).size).toBe(6);
  expect(progress.scores).toEqual({ weight: { tried: 40, right: 40 } });
});

test('joining two records keeps the further of each skill, and each set once', () => {
  const shared = withSetOpen(noProgress('a'), '1111111111', 1);
  const own = {
    ...shared,
    scores: { dose: { tried: 5, right: 4 }, bolus: { tried: 1, right: 0 } },
  };
  const restored = {
    ...withSetOpen(shared, '2222222222', 2),
    scores: { dose: { tried: 2, right: 2 }, bolus: { tried: 3, right: 1 } },
  };
  const { scores, sets } = mergeProgress(own, restored);
  expect(scores).toEqual({ dose: { tried: 5, right: 4 }, bolus: { tried: 3, right: 1 } });
  expect(sets.map(({ code }) => code)).toEqual(['2222222222', '1111111111']);
});

function follow(bedside, brief) {
  const { target } = guideStep(brief, bedside.pump);
  if (target.kind === 'door') return bedside.door('A');
  if (target.kind === 'drug') return bedside.choose(brief.entry);
  return bedside.send({ type: target.kind, key: target.key });
}

test('the guide leads to a right first infusion from any wrong turn', () => {
  const exercise = anExercise('first');
  const strayKey = fc.constantFrom(
    ...HARD_KEYS.filter((key) => key !== 'start').map((key) => ({ type: 'key', key })),
    ...['back', 'duration', 'yes', 'volumeInfused'].map((key) => ({ type: 'softKey', key })),
    { type: 'chooseDrug', drug: null },
    { type: 'toggleDoor', slot: 'A' },
  );
  const turns = fc.array(fc.option(strayKey, { freq: 2 }), { minLength: 20, maxLength: 40 });
  fc.assert(
    fc.property(turns, (strays) => {
      const feedback = attempt(exercise, (bedside, brief) => {
        for (const stray of [...strays, ...Array(30).fill(null)]) {
          if (stageOf(brief, bedside.pump, bedside.events) === 'answered') return;
          if (stray) bedside.send(stray);
          else follow(bedside, brief).accepted();
        }
      });
      expect(feedback).toMatchObject({ stage: 'answered', verdict: 'right' });
    }),
  );
});

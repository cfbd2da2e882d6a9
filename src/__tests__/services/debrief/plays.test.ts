import { PLAYS, play } from '@/__tests__/support/plays';
import { debriefOf } from '@/services/debrief/debrief';

function automatic(id, manner) {
  const { checks } = debriefOf(play(id, manner).events);
  return checks.filter(({ check }) => check.kind !== 'observed');
}

const notMet = (results) =>
  Object.fromEntries(
    results.filter(({ verdict }) => verdict !== 'met').map((each) => [each.check.id, each.verdict]),
  );

describe.each(Object.keys(PLAYS))('%s', (id) => {
  test('the good play meets every automatic check', () => {
    const results = automatic(id, 'good');
    expect(results.length).toBeGreaterThan(4);
    expect(notMet(results)).toEqual({});
  });

  test('the bad play fails just the checks that it should', () => {
    const expected = Object.fromEntries(PLAYS[id].fails.map((checkId) => [checkId, 'notMet']));
    expect(notMet(automatic(id, 'bad'))).toEqual(expected);
  });

  test('only the bad play has a finding against the learner', () => {
    const against = (manner) =>
      debriefOf(play(id, manner).events).findings.filter(
        ({ severity, detail }) => ['error', 'risk'].includes(severity) && !detail.planted,
      );
    expect(against('good')).toEqual([]);
    expect(against('bad')).not.toEqual([]);
  });

  test('a stored session gives the same debrief as the live one', () => {
    const { events } = play(id, 'bad');
    expect(debriefOf(JSON.parse(JSON.stringify(events)))).toEqual(debriefOf(events));
  });
});

test('a secondary bag that empties on the very millisecond gives no more than it held', () => {
  const result = automatic('antibiotic-piggyback', 'good').find((r) => r.check.kind === 'volume');
  expect(result.evidence).toEqual({ code: 'volume', volumeMl: 50 });
});

import fc from 'fast-check';

import { play, PLAYS } from '@/__tests__/support/plays';
import { simulate } from '@/__tests__/support/simulation';
import { checkpointSchema } from '@/services/records/checkpointSchema';
import { eventSchema } from '@/services/records/eventSchema';
import { parseRecord } from '@/services/records/parseRecords';

const asEntry = (event) => ({ ...event, sessionId: 'a', wallTime: 1 });

function expectWholeAfterStoring({ state, events }) {
  const checkpoint = { sessionId: 'a', savedAt: 1, state };
  const entries = events.map(asEntry);
  expect(checkpointSchema.parse(JSON.parse(JSON.stringify(checkpoint)))).toEqual(checkpoint);
  expect(eventSchema.array().parse(JSON.parse(JSON.stringify(entries)))).toEqual(entries);
}

test('whatever random commands lead to reads back whole', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 300 }), (seed, commandCount) =>
      expectWholeAfterStoring(simulate(seed, commandCount)),
    ),
    { numRuns: 50, endOnFailure: true },
  );
});

test.each(Object.keys(PLAYS))('%s reads back whole, played well or badly', (id) => {
  expectWholeAfterStoring(play(id, 'good'));
  expectWholeAfterStoring(play(id, 'bad'));
});

test('an event that has lost one of its figures is unreadable', () => {
  for (const event of play('septic-shock', 'bad').events) {
    for (const field of Object.keys(event.detail)) {
      const damaged = asEntry({ ...event, detail: { ...event.detail, [field]: undefined } });
      const found = parseRecord({ id: '1', json: JSON.stringify(damaged) }, eventSchema);
      expect(found.status).toBe('unreadable');
    }
  }
});

test('text that is no record is unreadable, and never an error', () => {
  fc.assert(
    fc.property(fc.oneof(fc.json(), fc.string()), (json) => {
      expect(parseRecord({ id: '1', json }, eventSchema).status).toBe('unreadable');
      expect(parseRecord({ id: '1', json }, checkpointSchema).status).toBe('unreadable');
    }),
  );
});

import fc from 'fast-check';

import { seconds } from '@/__tests__/support/bedside';
import { liveBedside } from '@/__tests__/support/liveBedside';
import { repeatedEvents, storedSession } from '@/__tests__/support/records';

const BASIC = { rate: 360, vtbi: 100 };
const tick = (checkId) => ({ checkId, text: { en: checkId, es: '' }, met: true });
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const seqs = (events) => events.map(({ seq }) => seq);

test('while writes fail the pump runs, the instructor is told, and the log can be read', async () => {
  const bedside = await liveBedside();
  const { history, repository, sessionId } = bedside;
  repository.failWrites(Infinity);
  await bedside.program(BASIC).pass(seconds(10));
  const { lastSeq } = bedside.state;

  expect(bedside.channel('A').volumeInfusedMl).toBe(1);
  expect(bedside.status.writesFailing).toBe(true);
  expect(await bedside.storedEvents()).toEqual([]);
  expect(seqs((await history.allEvents({ sessionId })).items)).toEqual(upTo(lastSeq));
  expect((await history.listSessions()).items).toMatchObject([{ eventCount: lastSeq }]);

  repository.failWrites(0);
  await bedside.pass(seconds(30));
  expect(bedside.status.writesFailing).toBe(false);
  expect(seqs(await bedside.storedEvents())).toEqual(upTo(lastSeq));
});

test('whichever writes fail, the stored log has no gap and the checkpoint agrees with it', () => {
  const step = fc.record({ marks: fc.nat(3), failures: fc.nat(2), realMs: fc.nat(3000) });
  return fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 15 }), async (steps) => {
      const bedside = (await liveBedside()).program(BASIC);
      for (const { marks, failures, realMs } of steps) {
        bedside.repository.failWrites(failures);
        upTo(marks).forEach(() => bedside.send({ type: 'mark', note: '' }));
        await bedside.pass(realMs);
        const checkpoint = await bedside.repository.getCheckpoint();
        const storedSeq = checkpoint ? JSON.parse(checkpoint.json).state.lastSeq : 0;
        expect(seqs(await bedside.storedEvents())).toEqual(upTo(storedSeq));
        const { items } = await bedside.history.allEvents({ sessionId: bedside.sessionId });
        expect(seqs(items)).toEqual(upTo(bedside.state.lastSeq));
      }
    }),
    { numRuns: 40 },
  );
});

test('pages run on from what is stored into what is not yet written', async () => {
  const bedside = await liveBedside();
  const { history, sessionId } = bedside;
  const mark = (count) => upTo(count).forEach(() => bedside.send({ type: 'mark', note: '' }));
  mark(700);
  await bedside.pass(250);
  mark(900);
  expect(seqs((await history.allEvents({ sessionId })).items)).toEqual(upTo(1600));
  const newest = await history.listEvents({ sessionId, newestFirst: true, limit: 2 });
  expect(newest).toMatchObject({ items: [{ seq: 1600 }, { seq: 1599 }], hasMore: true });
});

test('a label stays on the live session as its log grows', async () => {
  const bedside = (await liveBedside()).program(BASIC);
  await bedside.history.renameSession(bedside.sessionId, ' Group 2 ');
  await bedside.press('pause').pass(seconds(3));
  expect((await bedside.history.getSession(bedside.sessionId)).value.label).toBe('Group 2');
});

test('quick ticks on a past session each get their own place', async () => {
  const bedside = await liveBedside();
  await bedside.runtime.storage.commit(storedSession('past', repeatedEvents(5)));
  await Promise.all(['a', 'b'].map((id) => bedside.history.observe('past', tick(id))));
  expect((await bedside.storedEvents('past')).slice(5)).toMatchObject([
    { seq: 6, by: 'instructor', detail: { checkId: 'a' } },
    { seq: 7, by: 'instructor', detail: { checkId: 'b' } },
  ]);
});

test('a session that is gone can be neither renamed nor ticked', async () => {
  const { history } = await liveBedside();
  expect(await history.renameSession('gone', 'Group 1')).toMatchObject({ saved: false });
  expect(await history.observe('gone', tick('a'))).toMatchObject({ saved: false });
});

test.each(['deleteSession', 'eraseAll'])('%s leaves nothing of the live session', async (erase) => {
  const bedside = await liveBedside();
  const { sessionId } = bedside;
  await bedside.program(BASIC).pass(seconds(3));
  const erasing = bedside.history[erase](sessionId);
  bedside.send({ type: 'mark', note: 'Not yet written' });
  await erasing;
  await bedside.pass(seconds(5));

  expect(bedside.channel('A').state).toBe('idle');
  expect((await bedside.history.listSessions()).items).toEqual([]);
  expect(await bedside.storedEvents(sessionId)).toEqual([]);
  expect(await bedside.repository.getCheckpoint()).toBeNull();
});

test('a deletion that fails leaves the pump running', async () => {
  const bedside = (await liveBedside()).program(BASIC);
  bedside.repository.failWrites();
  expect(await bedside.history.eraseAll()).toMatchObject({ saved: false });
  await bedside.pass(250);
  expect(bedside.channel('A').state).toBe('running');
  expect(await bedside.storedEvents()).toHaveLength(bedside.state.lastSeq);
});

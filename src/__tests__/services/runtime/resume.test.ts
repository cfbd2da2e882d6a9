import fc from 'fast-check';

import { seconds } from '@/__tests__/support/bedside';
import { liveBedside } from '@/__tests__/support/liveBedside';
import { builtInScenario } from '@/__tests__/support/plays';
import { realMsOf } from '@/services/pump/clock';

const BASIC = { rate: 360, vtbi: 100 };
const isGapless = (events) => events.every(({ seq }, index) => seq === index + 1);

async function crashedMidInfusion() {
  const bedside = await liveBedside();
  await bedside.program(BASIC).pass(seconds(30));
  return bedside.crash();
}

test('wherever a scenario is cut short, it resumes within five seconds, with a whole log', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 200, max: 90_000 }), fc.nat(3), async (realMs, steps) => {
      const before = await liveBedside();
      before.runtime.session.runScenario(builtInScenario('pressor-occlusion'));
      for (let step = 0; step < steps; step += 1) before.send({ type: 'nextStep' });
      await before.pass(realMs);

      const after = await before.crash();
      after.runtime.session.resume();
      expect(after.sessionId).toBe(before.sessionId);
      expect(realMs - realMsOf(after.pump.clock)).toBeLessThan(seconds(5));
      expect(after.device.audio.looping).toBe(after.tone);

      await after.door('A').pass(250);
      const events = await after.storedEvents();
      expect(events).toHaveLength(after.state.lastSeq);
      expect(isGapless(events)).toBe(true);
    }),
    { numRuns: 25 },
  ));

test('the time that a stopped channel has waited is resumed too', async () => {
  const before = await liveBedside();
  await before.program(BASIC).inject('A', 'air').pass(seconds(84));
  const { offer } = await before.crash();
  expect(offer.state.pump.clock.pumpMs).toBeGreaterThan(seconds(79));
});

test('there is no offer after a fresh install, New Patient or the last channel going off', async () => {
  const fresh = await liveBedside();
  expect(fresh.offer).toBeNull();
  await fresh.program(BASIC).pass(seconds(3));
  fresh.runtime.session.newPatient();
  await fresh.pass(250);
  const second = await fresh.crash();
  expect(second.offer).toBeNull();
  await second.program(BASIC).pass(seconds(3));
  await second.press('channelOff').pass(250);
  expect((await second.crash()).offer).toBeNull();
});

test('the offer outlasts stray keys and another reload, and nothing runs meanwhile', async () => {
  const first = await crashedMidInfusion();
  const { offer } = first;
  await first.press('channelSelect', '5', 'cancel').pass(seconds(10));
  expect(first.channel('A').state).toBe('idle');
  expect((await first.crash()).offer).toEqual(offer);
});

test('starting something else ends the offer, and records what had been delivered', async () => {
  const bedside = await crashedMidInfusion();
  const { sessionId, state } = bedside.offer;
  await bedside.door('A').pass(250);
  const { reading } = (await bedside.storedEvents(sessionId)).at(-1).detail;
  expect(reading.delivered).toBe(state.pump.modules.A.delivered);
  expect((await bedside.crash()).offer.sessionId).toBe(bedside.sessionId);
});

test('a check ticked before resuming keeps its place in the log', async () => {
  const first = await crashedMidInfusion();
  const tick = { checkId: 'hands', text: { en: 'Cleans hands', es: '' }, met: true };
  expect(await first.history.observe(first.offer.sessionId, tick)).toEqual({ saved: true });
  const second = await first.crash();
  second.runtime.session.resume();
  await second.send({ type: 'mark', note: '' }).pass(250);
  const codes = (await second.storedEvents()).map(({ detail }) => detail.code);
  expect(codes.slice(-2)).toEqual(['observed', 'marked']);
});

test('deleting the offered session withdraws the offer', async () => {
  const bedside = await crashedMidInfusion();
  await bedside.history.deleteSession(bedside.offer.sessionId);
  expect(bedside.offer).toBeNull();
  expect((await bedside.crash()).offer).toBeNull();
});

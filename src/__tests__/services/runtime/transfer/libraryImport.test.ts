import { createPace } from '@/services/runtime/transfer/pacer';

import { createManualClock } from '@dev/standIns/clock';

import { libraryDrug, minutes } from '../../../support/bedside';
import { lines, sample, SAMPLES, TEMPLATE_HEADER } from '../../../support/importing';
import { LiveBedside } from '../../../support/liveBedside';
import { tablet, termOfWork } from '../../../support/tablet';

const FILE = `${sample('template')}UCI de adultos,Heparin,25000,units,250,units/h,,400,1500,3000\n`;

test.each(['update', 'replace'])('an import to %s can be undone', async (mode) => {
  const app = await tablet(...termOfWork());
  const before = await app.contents();
  await app.take(FILE, mode);
  const { drugs } = await app.contents();
  expect(drugs).toHaveLength(mode === 'update' ? before.drugs.length + 3 : 4);
  expect(drugs.find(({ id }) => id === 'ICU:heparin').softMax).toBe(1500);
  await app.desk.undo();
  expect(await app.contents()).toEqual(before);
});

test.each([
  ['changes its limits', FILE, 'update', 1500],
  ['removes its drug and care area', sample('template'), 'replace', undefined],
])('an infusion runs on through an import that %s', async (_what, file, mode, softMax) => {
  const app = await tablet();
  const bedside = new LiveBedside(app);
  const heparin = libraryDrug('ICU:heparin');
  bedside.program({ drug: heparin, dose: 1800 });
  await bedside.pass(minutes(1));
  const { program } = bedside.pump.modules.A.infusion.primary;

  expect(await app.take(file, mode)).toMatchObject({ saved: true });
  const { drugs } = await app.contents();
  expect(drugs.find(({ id }) => id === heparin.id)?.softMax).toBe(softMax);
  await bedside.pass(minutes(1));
  expect(bedside.pump.modules.A.infusion.primary.program).toEqual({ ...program, drug: heparin });
  expect(bedside.channel('A')).toMatchObject({ rateMlH: 18, deliveredMl: 0.6, alarms: [] });

  bedside.titrate('A', 1900);
  expect(bedside.channel('A')).toMatchObject({ dose: 1900, rateMlH: 19 });
});

test('undo is withdrawn once it would take a later edit with it', async () => {
  const app = await tablet();
  await app.take(FILE);
  expect(app.desk.store.getState().undo).not.toBeNull();
  await app.runtime.storage.commit({ drugs: [libraryDrug('ICU:heparin')] });
  expect(app.desk.store.getState().undo).toBeNull();
});

test.each(SAMPLES)('importing %s twice changes nothing', async (name) => {
  const app = await tablet();
  await app.take(sample(name));
  const once = await app.contents();
  expect((await app.preview(sample(name))).outcome.drugs).toMatchObject({ added: [], changed: [] });
  await app.take(sample(name));
  expect(await app.contents()).toEqual(once);
});

test('a write that fails half way stores nothing', async () => {
  const app = await tablet();
  const before = await app.contents();
  const { commit } = app.repository;
  async function* failingLate(parts) {
    let count = 0;
    for await (const part of parts) {
      if (++count === 3) throw new Error('The disk is full');
      yield part;
    }
  }
  app.repository.commit = (parts) => commit(failingLate(parts));
  const rows = Array.from({ length: 1200 }, (_, n) => `Ward,Drug ${n},4,mg,50,mg/h,,,2,`);
  expect(await app.take(lines(TEMPLATE_HEADER, ...rows), 'replace')).toMatchObject({
    saved: false,
  });
  expect(await app.contents()).toEqual(before);
});

test('long work reports its progress and waits for its next turn', async () => {
  const clock = createManualClock();
  const story = [];
  const pace = createPace(clock, (done) => story.push(done));
  await pace(0.1);
  clock.advance(100);
  const paused = pace(0.5).then(() => story.push('resumed'));
  await Promise.resolve().then(() => story.push('other work'));
  clock.advance(0);
  await paused;
  expect(story).toEqual([0.5, 'other work', 'resumed']);
});

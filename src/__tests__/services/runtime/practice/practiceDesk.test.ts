import { builtInScenarios } from '@/services/scenario/builtInScenarios';
import { PROGRESS_KEY } from '@/services/practice/progress';
import { makeCode } from '@/services/practice/setWork';
import { SET_SKILLS } from '@/services/practice/skills';
import { practiceDeskOf } from '@/services/runtime/practice/practiceDesk';

import { liveBedside, settled } from '../../../support/liveBedside';
import { builtInBook, solve } from '../../../support/student';
import { tablet } from '../../../support/tablet';

const CODE = makeCode(builtInBook, SET_SKILLS, 3);

async function practising(launching = liveBedside()) {
  const bedside = await launching;
  const desk = practiceDeskOf(bedside.runtime);
  await desk.open();
  const view = () => bedside.runtime.practiceView.getState();
  return {
    bedside,
    desk,
    view,
    state: desk.store.getState,
    records: desk.records.store.getState,
    keys: (...keys) => keys.forEach((key) => view().takeKey(key)),
    answer: () => solve(bedside, desk.store.getState().task.brief),
    reload: () => settled().then(() => practising(bedside.crash())),
  };
}

test('feedback comes at START, and nothing goes into the class’s history', async () => {
  const { bedside, desk, state, answer } = await practising();
  desk.practise('weight');
  answer();
  expect(state().sheet.feedback.verdict).toBe('right');
  desk.close();
  await bedside.pass(3000);
  expect((await bedside.history.listSessions()).items).toEqual([]);
  expect(bedside.state.run).toBeNull();
  expect((await bedside.crash()).offer).toBeNull();
});

test('the scores, and the order in hand, are there after a reload', async () => {
  const before = await practising();
  before.desk.practise('dose');
  before.answer();
  before.desk.next();
  const after = await before.reload();
  after.desk.practise('dose');
  expect(after.state().task).toEqual(before.state().task);
  expect(after.records().progress.scores).toEqual({ dose: { tried: 1, right: 1 } });
  after.desk.records.reset();
  expect((await after.reload()).records().progress.scores).toEqual({});
});

test('a set gives nothing away until its end, and goes on after a reload', async () => {
  let app = await practising();
  app.keys(...CODE, 'enter');
  app.desk.skip();
  for (let position = 2; position <= 10; position += 1) {
    expect([app.state().outcome, app.records().progress.scores]).toEqual([null, {}]);
    if (position === 5) {
      app = await app.reload();
      app.keys(...CODE);
    }
    app.keys('enter');
    expect(app.state().task.origin.position).toBe(position);
    app.answer();
  }
  const verdicts = app.state().sheet.set.answers.map(({ verdict }) => verdict);
  expect(verdicts).toEqual(['skipped', ...Array(9).fill('right')]);
  app.desk.show(null);
  app.keys('cancel', ...CODE, 'enter');
  expect(app.records().progress.sets.map(({ attempt }) => attempt)).toEqual([2, 1]);
});

test('a mistyped code is refused and stays there to be corrected', async () => {
  const { keys, state, view } = await practising();
  keys(...CODE.slice(0, -1), String((Number(CODE.at(-1)) + 1) % 10), 'enter');
  expect([view().page, state().refusal]).toEqual(['code', 'mistyped']);
  keys('backspace', CODE.at(-1), 'enter');
  expect(view().page).toBe('order');
});

test('orders follow the library, and a skill with no suitable drug says so', async () => {
  const { bedside, desk, state, keys } = await practising();
  desk.close();
  await bedside.runtime.storage.commit({ deleteCareAreas: ['ICU', 'MS', 'PED', 'NEO'] });
  await desk.open();
  desk.practise('bolus');
  expect(state()).toMatchObject({ task: null, refusal: 'noDrug' });
  keys(...CODE, 'enter');
  expect(state().refusal).toBe('otherLibrary');
});

test('an alarm that was skipped stops sounding, and a released module comes back', async () => {
  const { bedside, desk } = await practising();
  desk.practise('alarms');
  expect(bedside.tone).not.toBeNull();
  desk.skip();
  expect(bedside.tone).toBeNull();
  desk.practise('dose');
  bedside.send({ type: 'releaseModule', slot: 'A' });
  expect(bedside.pump.modules.A.attached).toBe(true);
});

test('the instructor’s panel, or a scenario, ends practice', async () => {
  const { bedside, desk, view } = await practising();
  desk.practise('titration');
  bedside.runtime.lock.setState({ phase: 'unlocked' });
  expect([view().page, bedside.state.run]).toEqual([null, null]);
  await desk.open();
  desk.practise('titration');
  const [scenario] = builtInScenarios();
  bedside.runtime.session.runScenario(scenario);
  expect([view().page, bedside.state.run.scenario]).toEqual([null, scenario]);
});

test('progress that could not be saved is kept, told and saved later', async () => {
  const app = await practising();
  await settled();
  app.desk.practise('dose');
  app.bedside.repository.failWrites(1);
  app.answer();
  await settled();
  expect(app.records().trouble).toBe('unsaved');
  await app.desk.open();
  expect((await app.reload()).records().progress.scores.dose.right).toBe(1);
});

test('progress that cannot be read is not written over', async () => {
  const bedside = await liveBedside();
  await bedside.runtime.documents.save(PROGRESS_KEY, 'damaged');
  const { desk, answer, records } = await practising(Promise.resolve(bedside));
  desk.practise('dose');
  answer();
  await settled();
  expect(records().trouble).toBe('unreadable');
  expect((await bedside.repository.getDocument(PROGRESS_KEY)).json).toBe('"damaged"');
});

test('a backup brings the progress and a set that is under way to another device', async () => {
  const [source, target] = [await tablet(), await tablet()];
  const [from, to] = [source, target].map(({ runtime }) => practiceDeskOf(runtime));
  await from.open();
  from.practise('dose');
  from.skip();
  from.openSet(CODE);
  from.skip();
  await from.open();
  await target.take(await source.give({ kind: 'backup' }));
  await to.open();
  const { progress } = to.records.store.getState();
  expect(progress).toEqual(from.records.store.getState().progress);
  expect(progress.sets[0].answers).toHaveLength(1);
});

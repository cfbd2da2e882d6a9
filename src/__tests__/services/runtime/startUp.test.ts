import { createStandInDevice } from '@dev/standIns/device';
import { createMemoryRepository } from '@dev/standIns/repository';

import { libraryDrug, minutes, seconds } from '@/__tests__/support/bedside';
import { liveBedside, settled } from '@/__tests__/support/liveBedside';
import { checkpointSchema } from '@/services/records/checkpointSchema';
import { createHistory } from '@/services/runtime/data/history';
import { createRuntime } from '@/services/runtime/runtime';

const OPEN_DOOR = { type: 'toggleDoor', slot: 'A' };

function start(openRepository, device = createStandInDevice()) {
  return createRuntime({ ...device, openRepository }, async () => checkpointSchema);
}

function deviceWith(access) {
  const device = createStandInDevice();
  device.storageConditions.access = access;
  return device;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test("the device's language is the first default", async () => {
  const device = createStandInDevice({ language: 'es', region: 'MX', decimalMark: '.' });
  const first = await liveBedside({ device });
  expect(first.runtime.settings.store.getState().language).toBe('es');
  await first.runtime.settings.save({ language: 'en', volume: 0.2 });
  expect((await first.crash()).runtime.settings.store.getState().language).toBe('en');
  expect(device.audio.volume).toBe(0.2);
});

test('keys work before the database opens, and cost neither their events nor the offer', async () => {
  const before = await liveBedside();
  await before.program({ rate: 100 }).pass(seconds(3));
  before.runtime.stop();

  let open;
  const runtime = start(() => new Promise((resolve) => (open = resolve)), before.device);
  expect(runtime.session.dispatch({ type: 'selectChannel', slot: 'A' })).toBeNull();
  expect(runtime.session.dispatch(OPEN_DOOR)).toBeNull();
  await before.pass(seconds(1));
  open(before.repository);
  await before.pass(seconds(3));

  expect(await before.storedEvents(runtime.session.store.getState().sessionId)).toHaveLength(1);
  expect(runtime.recorder.offer.getState().checkpoint.sessionId).toBe(before.sessionId);
  expect((await before.repository.getCheckpoint()).id).toBe(before.sessionId);
});

test.each([
  ['newerVersion', 'granted', async () => 'newerVersion'],
  ['wontOpen', 'granted', () => Promise.reject(new Error('file is not a database'))],
  ['insecureOrigin', 'insecureOrigin', async () => createMemoryRepository()],
  ['unavailable', 'unavailable', async () => createMemoryRepository()],
])('%s: the pump runs on the built-in library and saves nothing', async (problem, access, open) => {
  const device = deviceWith(access);
  const runtime = start(open, device);
  await settled();
  expect(runtime.storage.status.getState()).toMatchObject({ loaded: true, problem });
  expect(runtime.pumpDrugs.getState().drugs).toContainEqual(libraryDrug('ICU:heparin'));
  expect(await runtime.storage.commit({ deleteDrugs: ['ICU:heparin'] })).toMatchObject({
    saved: false,
  });

  runtime.session.dispatch(OPEN_DOOR);
  device.clock.advance(0);
  const { items } = await createHistory(runtime.storage).listSessions();
  expect(items).toMatchObject([{ eventCount: 1 }]);
  expect(device.clock.pendingTimers()).toBe(0);
});

test('a database that never answers is given up on', async () => {
  const device = createStandInDevice();
  const runtime = start(() => new Promise(() => {}), device);
  await settled();
  device.clock.advance(minutes(1));
  await runtime.loaded;
  expect(runtime.storage.status.getState().problem).toBe('wontOpen');
});

test('a second window leaves the database alone until the first has closed', async () => {
  const device = deviceWith('openElsewhere');
  const open = jest.fn(async () => createMemoryRepository());
  const { storage, loaded } = start(open, device);
  await settled();
  expect(storage.status.getState().problem).toBe('openElsewhere');
  expect(open).not.toHaveBeenCalled();
  device.storageConditions.closeOtherWindow();
  await loaded;
  expect(storage.status.getState()).toMatchObject({ loaded: true, problem: null });
});

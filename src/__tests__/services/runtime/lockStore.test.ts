import { DEMO_PIN, withDemoPin } from '@dev/demoPin';
import { createStandInDevice } from '@dev/standIns/device';
import { createMemoryRepository } from '@dev/standIns/repository';

import { createRuntime } from '@/services/runtime/runtime';

import { launch } from '../../support/app';
import { settled } from '../../support/liveBedside';

const HOUR = 3_600_000;

const lockOf = ({ runtime }) => runtime.lock.getState();

async function request(app) {
  lockOf(app).request();
  await settled();
  return lockOf(app).phase;
}

async function askingForPin(pin = '1234') {
  const app = await launch();
  await lockOf(app).setPin(pin);
  await request(app);
  return app;
}

test('a fresh install has no PIN, starts locked, and opens on request', async () => {
  const app = await launch();
  expect(lockOf(app).phase).toBe('locked');
  expect(await request(app)).toBe('unlocked');
});

test('only the right PIN unlocks', async () => {
  const app = await askingForPin();
  expect(await lockOf(app).tryPin('4321')).toBe('wrong');
  expect(lockOf(app).phase).toBe('asking');
  expect(await lockOf(app).tryPin('1234')).toBe('right');
  expect(lockOf(app).phase).toBe('unlocked');
});

test('the database holds a salted SHA-256 of the PIN, and not the salt', async () => {
  const { runtime, repository, device } = await askingForPin();
  const salt = await device.secrets.readSalt();
  expect(runtime.settings.store.getState().pinHash).toBe(
    await device.secrets.sha256(`${salt}:1234`),
  );
  expect(JSON.stringify(await repository.listSettings())).not.toContain(salt);
});

test('a request made before the database has opened still asks for the PIN', async () => {
  const device = createStandInDevice();
  const openRepository = () => withDemoPin(createMemoryRepository(), device.secrets);
  const app = { runtime: createRuntime({ ...device, openRepository }) };
  expect(await request(app)).toBe('asking');
  expect(await lockOf(app).tryPin(DEMO_PIN)).toBe('right');
});

test('quick tries are all counted, and a restart does not end the wait', async () => {
  const app = await askingForPin();
  const verdicts = await Promise.all(Array.from({ length: 6 }, () => lockOf(app).tryPin('0000')));
  expect(verdicts).toEqual(['wrong', 'wrong', 'wrong', 'wrong', 'wrong', 'mustWait']);

  const restarted = await launch(app);
  await request(restarted);
  expect(await lockOf(restarted).tryPin('1234')).toBe('mustWait');
  app.device.clock.advance(30_000);
  expect(await lockOf(restarted).tryPin('1234')).toBe('right');
});

test('wrong PINs are counted when the storage is failing', async () => {
  const app = await askingForPin();
  app.repository.failWrites(Infinity);
  for (let tries = 0; tries < 5; tries += 1) await lockOf(app).tryPin('0000');
  expect(await lockOf(app).tryPin('1234')).toBe('mustWait');
});

test('"Forgot PIN" opens the lock an hour later, across a restart, and deletes nothing', async () => {
  const app = await askingForPin();
  const drugCount = await app.runtime.library.countDrugs();
  await lockOf(app).forgetPin();
  app.device.clock.advance(HOUR - 1);

  const restarted = await launch(app);
  expect(await request(restarted)).toBe('asking');
  app.device.clock.advance(1);
  expect(await request(restarted)).toBe('unlocked');
  expect(restarted.runtime.settings.store.getState()).toMatchObject({
    pinHash: null,
    pinClearedAt: app.device.clock.wallMs(),
  });
  expect(await restarted.runtime.library.countDrugs()).toBe(drugCount);
});

test('the right PIN cancels "Forgot PIN"', async () => {
  const app = await askingForPin();
  await lockOf(app).forgetPin();
  await lockOf(app).tryPin('1234');
  lockOf(app).lock();
  app.device.clock.advance(2 * HOUR);
  expect(await request(app)).toBe('asking');
});

test('a change of PIN that cannot be saved leaves the old one working', async () => {
  const app = await askingForPin();
  app.repository.failWrites();
  expect(await lockOf(app).setPin('9999')).toBe(false);
  expect(await lockOf(app).tryPin('1234')).toBe('right');
});

test('a prompt that is closed while the PIN is checked stays locked', async () => {
  const app = await askingForPin();
  const checking = lockOf(app).tryPin('1234');
  lockOf(app).lock();
  await checking;
  expect(lockOf(app).phase).toBe('locked');
});

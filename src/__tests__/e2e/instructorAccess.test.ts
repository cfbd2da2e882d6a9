import { inScenario, onNorepinephrine } from '../support/scenes';
import { openPump } from './support/app';
import { openPanel, runScenario } from './support/panel';
import { openAt } from './support/scene';
import { pass } from './support/time';
import { centreOf, hold, longPress, tap, tapLabel, threeFingerPress } from './support/touch';

const panelOf = (page) => page.getByTestId('instructor-panel');

test('three fingers held for 2 s open the panel, and a shorter press or two fingers do not', async () => {
  const page = await openPump();
  const { x, y } = await centreOf(page.getByTestId('display'));
  await threeFingerPress(page, 300);
  await longPress(page, 'training-label', 300);
  await hold(page, [
    { x, y },
    { x: x + 50, y },
  ]);
  expect(await panelOf(page).count()).toBe(0);

  await threeFingerPress(page);
  await tap(page, 'instructor-close');
  expect(await panelOf(page).count()).toBe(0);
});

test.each([
  [['key-4', 'key-5', 'key-6']],
  [['key-7', 'key-pause', 'key-channel-off']],
  [['module-A-door', 'key-clear', 'key-1']],
])('three fingers that land one by one on %j change nothing', async (keys) => {
  const page = await openAt(onNorepinephrine().select('A'));
  const dose = await page.getByTestId('draft-dose').innerText();
  const input = await page.context().newCDPSession(page);
  const touchPoints = [];
  for (const key of keys) {
    touchPoints.push({ ...(await centreOf(page.getByTestId(key))), id: touchPoints.length });
    await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }
  await panelOf(page).waitFor();
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await tap(page, 'instructor-close');

  expect(await page.getByTestId('draft-dose').innerText()).toBe(dose);
  expect(await page.getByTestId('module-A').innerText()).toContain('Infusing');
});

test('the label opens the panel when it is held by mouse or by keyboard', async () => {
  const page = await openPump();
  await page.getByTestId('training-label').hover();
  await page.mouse.down();
  await panelOf(page).waitFor();
  await page.mouse.up();
  await page.keyboard.press('Escape');
  await panelOf(page).waitFor({ state: 'detached' });

  await page.getByTestId('training-label').focus();
  await page.keyboard.down('Enter');
  await panelOf(page).waitFor();
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  for (const key of ['Tab', 'Shift+Tab', 'Shift+Tab']) {
    await page.keyboard.press(key);
    expect(await page.locator('main :focus').count()).toBe(0);
  }
});

test('a held Enter key leaves the PIN prompt open and empty', async () => {
  const page = await openPump();
  await openPanel(page);
  await tap(page, 'open-settings');
  await tapLabel(page, /Set.*PIN/);
  await page.getByRole('dialog').waitFor();
  for (const digit of '24682468') await tapLabel(page.getByRole('dialog'), digit);
  await tap(page, 'back-to-pump');

  await page.getByTestId('training-label').focus();
  await page.keyboard.down('Enter');
  await page.getByRole('dialog').waitFor();
  for (let repeat = 0; repeat < 3; repeat++) await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  expect(await panelOf(page).count()).toBe(0);
  for (const digit of '2468') await tapLabel(page.getByRole('dialog'), digit);
  await panelOf(page).waitFor();
});

test('the Pump screen holds nothing of the scenario', async () => {
  const page = await openPump();
  await runScenario(page, 5);
  const panel = await openPanel(page);
  await tap(page, 'scenario-next');
  const secrets = /wrong weight|ectopics|step \d|154 pounds|too much/i;
  expect(await panel.innerText()).toMatch(secrets);
  await tap(page, 'instructor-close');

  expect(await page.title()).not.toMatch(secrets);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(secrets);
  expect(await page.content()).not.toMatch(secrets);
});

test('once switched on, a clicker steps the scenario with nothing showing', async () => {
  const page = await openAt(inScenario('air-in-line'));
  const alarm = page.getByTestId('alarm-banner').getByText(/air in line/i);
  await page.keyboard.press('PageDown');
  await pass(page, 300);
  expect(await alarm.count()).toBe(0);

  await tapLabel(await openPanel(page), /^Clicker/, 'switch');
  await tap(page, 'instructor-close');
  await page.keyboard.press('PageDown');
  await alarm.waitFor();
  expect(await page.locator('body').innerText()).not.toMatch(/step|noise/i);
  await page.keyboard.press('PageUp');
  await alarm.waitFor({ state: 'hidden' });
});

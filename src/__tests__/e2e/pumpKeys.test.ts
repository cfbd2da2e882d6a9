import { idle, libraryDrug } from '../support/bedside';
import { fourChannels, onNorepinephrine, SCENES } from '../support/scenes';
import { openPump } from './support/app';
import { openPanel } from './support/panel';
import { NOREPINEPHRINE, textOf } from './support/pump';
import { openAt } from './support/scene';
import { centreOf, tap, tapLabel, tapNumber } from './support/touch';

const atWeight = () => idle().load('A').choose(libraryDrug('ICU:norepinephrine-4mg'));

/** Lands (`+8`) and lifts (`-8`) fingers on keys, with no pause between. */
async function drum(page, moves) {
  const input = await page.context().newCDPSession(page);
  const fingers = {};
  for (const [id, key] of [...new Set(moves.map((move) => move.slice(1)))].entries()) {
    fingers[key] = { id, ...(await centreOf(page.getByTestId(`key-${key}`))) };
  }
  for (const move of moves) {
    const type = move[0] === '+' ? 'touchStart' : 'touchEnd';
    await input.send('Input.dispatchTouchEvent', { type, touchPoints: [fingers[move.slice(1)]] });
  }
}

async function tabTo(page, target) {
  for (let presses = 0; presses < 80; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${target}`);
}

test('quick taps and two overlapping thumbs give one key each, in order', async () => {
  const page = await openAt(atWeight());
  await drum(page, ['+1', '-1', '+1', '+0', '-1', '-0']);
  expect(await textOf(page, 'draft-weight')).toBe('110');
  await drum(page, ['+enter', '+point', '-point', '-enter', '+2', '-2']);
  expect(await textOf(page, 'draft-weight')).toBe('110');
  expect(await textOf(page, 'draft-dose')).toBe('0.2');
});

test('a finger that slides off CHANNEL OFF presses nothing', async () => {
  const page = await openAt(onNorepinephrine());
  const input = await page.context().newCDPSession(page);
  const { x, y } = await centreOf(page.getByTestId('key-channel-off'));
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await input.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: [{ x, y: y - 90 }],
  });
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await tap(page, 'module-A');
  expect(await textOf(page, 'module-A')).toContain('Infusing');
});

test('a mouse, a held Enter, the space bar and a screen reader each press a key once', async () => {
  const page = await openAt(atWeight());
  await page.getByTestId('key-1').click();
  await page.keyboard.press('Tab');
  await page.keyboard.down('Enter');
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await page.getByTestId('key-4').dispatchEvent('click');
  expect(await textOf(page, 'draft-weight')).toBe('1234');
});

test('a whole infusion is programmed by keyboard', async () => {
  const page = await openPump();
  await tabTo(page, page.getByTestId('module-A-door'));
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await tabTo(page, page.getByRole('button', { name: NOREPINEPHRINE }));
  await page.keyboard.press('Enter');
  await page.keyboard.type('89');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('0\n0,1\n250.5\n\n');
  await tabTo(page, page.getByTestId('key-start'));
  await page.keyboard.press('Enter');
  expect(await textOf(page, 'module-A')).toMatch(/Norepinephrine30mL\/h.*Infusing/);
});

test('the keyboard leaves the keypad alone while the panel is open', async () => {
  const page = await openAt(atWeight().type(8));
  await openPanel(page);
  await page.keyboard.type('5');
  await tap(page, 'instructor-close');
  expect(await textOf(page, 'draft-weight')).toBe('8');
});

test("a slip stays in view until it is corrected, in the region's decimal mark", async () => {
  const page = await openAt(fourChannels().select('B'), { locale: 'es-ES' });
  expect(await textOf(page, 'key-point')).toBe(',');
  await tapNumber(page, '.2.');
  expect(await textOf(page, 'draft-dose')).toBe('0,2,');
  expect(await textOf(page, 'draft-rate')).toBe('–');
  expect(await textOf(page, 'next-action')).toContain('Dos separadores decimales');
  await tap(page, 'key-backspace');
  expect(await textOf(page, 'draft-rate')).toBe('60');
  expect(await textOf(page, 'module-B-rate')).toBe('30');
});

test('a letter key brings its drugs to the top, a letter at a time', async () => {
  const page = await openAt(SCENES.drugList());
  const topOf = async (name) => (await page.getByRole('button', { name }).boundingBox()).y;
  const top = await topOf('Basic infusion');
  await tapLabel(page, /^A–/);
  expect(await topOf('Amiodarone')).toBeCloseTo(top, 0);
  await tapLabel(page, /^A–/);
  expect(await topOf('ceFAZolin')).toBeCloseTo(top, 0);
});

test("on a small phone More reaches the other soft keys, and an alarm's fix stays", async () => {
  const page = await openAt(SCENES.titrating(), { size: 'smallPhone' });
  await tapLabel(page, 'More');
  await tapLabel(page, 'More');
  await tapLabel(page, 'Hold');
  await tapLabel(page, 'Prime/clear air');
  expect(await textOf(page, 'display')).toContain('Hold time');
});

test('with reduced motion nothing moves, and an alarm is still lit and announced', async () => {
  const page = await openAt(SCENES.titrating(), { reducedMotion: 'reduce' });
  await tap(page, 'module-A-door');
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
  expect(await page.getByTestId('light-C').isVisible()).toBe(true);
  expect(await page.getByRole('alert').allTextContents()).toEqual([
    'High priority. Channel C. Air in line',
    'Medium priority. Channel A. Door open',
  ]);
});

import { fourChannels, onNorepinephrine } from '../support/scenes';
import { sizes } from './support/app';
import { textOf } from './support/pump';
import { openAt } from './support/scene';
import { pass } from './support/time';
import { centreOf, tap, tapNumber } from './support/touch';

const styleOf = (page, testId, name) =>
  page.getByTestId(testId).evaluate((element, key) => getComputedStyle(element)[key], name);

const lookOf = async (page, testId) => ({
  color: await styleOf(page, testId, 'color'),
  size: parseFloat(await styleOf(page, testId, 'fontSize')),
});

test('a figure takes the colour of a slip or a blank, and gives it back', async () => {
  const page = await openAt(fourChannels().select('B').type('0.2'));
  const usual = await lookOf(page, 'draft-dose');
  await tap(page, 'key-point');
  const slipped = await lookOf(page, 'draft-dose');
  await tap(page, 'key-clear');
  const blank = await lookOf(page, 'draft-dose');
  expect(new Set([usual.color, slipped.color, blank.color]).size).toBe(3);
  await tapNumber(page, '0.3');
  expect(await lookOf(page, 'draft-dose')).toEqual(usual);
  expect(await textOf(page, 'draft-rate')).toBe('90');
});

test('a long figure shrinks to fit, and is sized afresh when the device is turned', async () => {
  const page = await openAt(fourChannels().select('B').type(1), { size: 'smallPhone' });
  const short = await lookOf(page, 'draft-dose');
  await tapNumber(page, '23456789012');
  const long = await lookOf(page, 'draft-dose');
  expect(long.size).toBeLessThan(short.size);
  await page.setViewportSize(sizes.landscape);
  await pass(page, 300);
  expect((await lookOf(page, 'draft-dose')).size).toBeGreaterThan(long.size);
  expect(await textOf(page, 'draft-dose')).toBe('123456789012');
});

test('the volume infused and the VTBI always add up to what was programmed', async () => {
  const page = await openAt(onNorepinephrine().speed(60));
  const infused = new Set();
  while (infused.size < 4) {
    await pass(page, 130);
    const [given, shown] = await page.evaluate(() =>
      ['module-A-volume', 'display'].map(
        (id) => document.querySelector(`[data-testid="${id}"]`).textContent,
      ),
    );
    const left = /left([\d.]+)mL/.exec(shown)[1];
    // Each of the two is rounded by itself.
    expect(Math.abs(Number(given) + Number(left) - 250)).toBeLessThan(0.11);
    infused.add(given);
  }
});

test('a key sinks while a finger is on it, and rises when it lifts', async () => {
  const page = await openAt(fourChannels().select('B'));
  const input = await page.context().newCDPSession(page);
  const touchPoints = [await centreOf(page.getByTestId('key-5'))];
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  expect(await styleOf(page, 'key-5', 'boxShadow')).toContain('inset');
  expect(await textOf(page, 'draft-dose')).toBe('5');
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await pass(page, 200);
  expect(await styleOf(page, 'key-5', 'boxShadow')).toBe('none');
  expect(await textOf(page, 'draft-dose')).toBe('5');
});

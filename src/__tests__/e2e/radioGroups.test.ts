import { lines, TEMPLATE_HEADER } from '../support/importing';
import { openPump } from './support/app';
import { openLibrary, pickLibrary } from './support/importing';
import { openPanel, runScenario } from './support/panel';
import { tap, tapLabel } from './support/touch';

const focused = (page) => page.locator(':focus').innerText();

test('arrows move the choice and the focus round a group, and step no scenario', async () => {
  const page = await openPump();
  await runScenario(page, 2);
  const panel = await openPanel(page);
  await tapLabel(page, /Clicker/, 'switch');
  const previous = panel.getByTestId('scenario-previous');
  const speeds = panel.getByRole('radiogroup', { name: 'Clock speed' });
  await tap(page, 'speed-1');

  for (const [key, speed] of [
    ['ArrowRight', '10x'],
    ['ArrowDown', '60x'],
    ['ArrowRight', '1x'],
    ['ArrowLeft', '60x'],
    ['ArrowUp', '10x'],
    ['ArrowUp', '1x'],
    ['Control+ArrowRight', '1x'],
  ]) {
    await page.keyboard.press(key);
    expect(await speeds.getByRole('radio', { checked: true }).innerText()).toBe(speed);
    expect(await focused(page)).toBe(speed);
    expect(await previous.isDisabled()).toBe(true);
  }

  await page.keyboard.press('Tab');
  expect(await focused(page)).toBe('10x');
  await page.keyboard.press('PageDown');
  await previous.tap({ trial: true });
});

test('in a select’s list, arrows move the focus and Space chooses', async () => {
  const page = await openLibrary(await openPump());
  await tapLabel(page, 'Add drug');
  const select = page.getByRole('button', { name: /^Dose unit/ });
  await select.tap();
  const options = page.getByRole('dialog').getByRole('radio');
  await options.first().waitFor();
  const names = await options.allInnerTexts();

  await options.first().press('ArrowUp');
  expect(await focused(page)).toBe(names[0]);
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp']) {
    await page.keyboard.press(key);
  }
  expect(await focused(page)).toBe(names[2]);
  await page.keyboard.press('Space');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await select.getByText(names[2]).waitFor();
});

test('arrows answer an import’s question', async () => {
  const page = await openLibrary(await openPump());
  const row = 'Ward,Heparin,25000,units,250,units/h,100,400,"1,500",3500';
  await pickLibrary(page, lines(TEMPLATE_HEADER, row));
  await page.getByRole('radio', { name: /^1\.5 / }).press('ArrowLeft');
  await page.getByRole('radio', { name: /^1500 /, checked: true }).waitFor();
  await page.getByTestId('import-counts').waitFor();
  expect(await focused(page)).toMatch(/^1500 /);
});

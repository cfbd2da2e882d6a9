import { openPump } from './support/app';
import { cutOffTexts, doubleText } from './support/largeText';
import { axeViolations } from './support/look';
import { openPanel } from './support/panel';
import { tap, tapLabel } from './support/touch';

async function goToSettings(page) {
  await openPanel(page);
  await tap(page, 'open-settings');
  await page.getByTestId('language-es').waitFor();
}

test('settings changed by keyboard survive a reload', async () => {
  const page = await openPump();
  await goToSettings(page);
  await page.getByRole('slider', { name: 'Tone volume' }).press('ArrowLeft');
  await page.getByRole('switch', { name: 'Practice' }).press('Space');
  await page.getByTestId('language-es').press('Space');
  await page.getByRole('heading', { name: 'Ajustes' }).waitFor();

  await page.reload();
  await goToSettings(page);
  const volume = page.getByRole('slider', { name: 'Volumen de los tonos' });
  expect(await volume.getAttribute('aria-valuenow')).toBe('75');
  expect(await page.getByRole('switch', { name: 'Práctica' }).isChecked()).toBe(false);
});

test('Settings passes axe and takes 200% text on a small phone, in Spanish', async () => {
  const page = await openPump({ size: 'smallPhone', locale: 'es-ES' });
  await goToSettings(page);
  expect(await axeViolations(page)).toEqual([]);
  await doubleText(page);
  expect(await cutOffTexts(page)).toEqual([]);
  await tapLabel(page, 'Poner PIN');
  await page.getByRole('dialog').waitFor();
  expect(await cutOffTexts(page)).toEqual([]);
});

import { capturePrint, pickFile } from './support/files';
import { openPanel, runScenario } from './support/panel';
import { schoolSite } from './support/site';
import { listenTo } from './support/sound';
import { tap, tapLabel } from './support/touch';

const LIBRARY = [
  'Care area,Drug,Amount,Amount unit,Diluent mL,Dose unit,Soft max,Hard max',
  'Cardiac ICU,Milrinone,20,mg,100,mcg/kg/min,0.5,0.75',
].join('\n');
/** It starts with norepinephrine running on A. */
const PRESSOR_SCENARIO = 2;

let site;
beforeEach(async () => (site = await schoolSite()));
afterEach(async () => {
  await site.remove();
  expect(site.failures).toEqual([]);
});

async function firstVisit() {
  const page = await site.visit();
  await tap(page, 'disclaimer-accept');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  return page;
}

const appScript = (page) => page.locator('body script[src]').first().getAttribute('src');

test('under a sub-path, the app can be installed to the home screen', async () => {
  const page = await firstVisit();
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  const { errors, manifest } = await devtools.send('Page.getAppManifest');
  expect([...installabilityErrors, ...errors]).toEqual([]);
  expect(manifest).toMatchObject({ name: 'InfuDojo', startUrl: site.url, scope: site.url });
});

test.each(['index.html', 'library?area=1', 'log/'])(
  'a first visit to %s leads to the pump',
  async (route) => {
    const page = await site.visit(route);
    await page.getByTestId('disclaimer-accept').waitFor();
    expect(page.url()).toBe(site.url);
  },
);

test('after one visit, fonts, tones, storage, import and print work with no server', async () => {
  await firstVisit();
  await site.goOffline();
  const page = await site.visit();
  const hear = await listenTo(page);

  const fonts = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
  );
  expect(fonts).toEqual(Array(4).fill('loaded'));

  await runScenario(page, PRESSOR_SCENARIO);
  await openPanel(page);
  await tap(page, 'inject-A-air');
  await hear('loop high');

  await tap(page, 'scenario-stop', 'open-debrief');
  expect(await capturePrint(page, () => tapLabel(page, 'Print'))).toContain('Air in line');

  await tap(page, 'back-to-pump');
  await openPanel(page);
  await tap(page, 'open-library');
  await pickFile(page, () => tap(page, 'library-import'), { name: 'ward.csv', content: LIBRARY });
  await tap(page, 'import-confirm');
  await page.getByRole('button', { name: /^Undo/ }).first().waitFor();

  await page.reload();
  await openPanel(page);
  await tap(page, 'open-library');
  await page.getByLabel(/^Search/).fill('Milrinone');
  await page.getByText('Cardiac ICU').first().waitFor();
});

test('an update leaves a run alone, and takes over once the app has been closed', async () => {
  let page = await firstVisit();
  await runScenario(page, PRESSOR_SCENARIO);
  const loadedAt = await page.evaluate(() => performance.timeOrigin);

  site.publishUpdate();
  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  await registration.evaluate((current) => void current.update());
  await page.waitForFunction((current) => current.waiting, registration);

  const volume = page.getByTestId('module-A-volume');
  const infused = await volume.innerText();
  await openPanel(page);
  await tap(page, 'speed-10', 'instructor-close');
  await page.waitForFunction(
    ([element, before]) => element.innerText !== before,
    [await volume.elementHandle(), infused],
  );
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadedAt);

  // The old version's scripts are no longer on the site.
  await page.reload();
  await tap(page, 'resume-session');
  expect(await appScript(page)).not.toContain('next-');

  page = await site.visit();
  await tap(page, 'resume-session');
  expect(await appScript(page)).toContain('next-');
  expect(await page.getByTestId('module-A').innerText()).toContain('Norepinephrine');
});

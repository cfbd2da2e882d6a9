import {
  lines,
  previewOf,
  sample,
  SAMPLE_ENTRIES,
  SAMPLES,
  TEMPLATE_HEADER,
} from '../support/importing';
import { pharmacyWorkbook } from '../support/pharmacyWorkbook';
import { rowsOf, workbook } from '../support/workbooks';
import { openPump } from './support/app';
import { captureDownload } from './support/files';
import { confirmImport, countsRead, openLibrary, pickLibrary } from './support/importing';
import { cutOffTexts, doubleText } from './support/largeText';
import { axeViolations } from './support/look';
import { tap, tapLabel, tapNumber } from './support/touch';

const exported = async (page, label = 'Export') =>
  (await captureDownload(page, () => tapLabel(page, label))).text;

test('the four samples give the same three entries, as CSV and as .xlsx, and each can be undone', async () => {
  const page = await openLibrary(await openPump());
  const shipped = await exported(page);
  for (const name of SAMPLES) {
    const rows = rowsOf(sample(name), name === 'typed-in-spain' ? ';' : ',');
    for (const content of [sample(name), await workbook({ Cover: [['Library']], Sheet2: rows })]) {
      await pickLibrary(page, content);
      await countsRead(page, '3 new', '0 changed');
      await tapLabel(page, 'Replace', 'radio');
      await confirmImport(page);
      await tapLabel(page, 'Done');
      expect((await previewOf(await exported(page))).entries).toEqual(SAMPLE_ENTRIES);
      await tapLabel(page, 'Undo import');
      await page.getByText('47 entries').waitFor();
    }
  }
  expect(await exported(page)).toBe(shipped);
});

test('a workbook of 21 sheets is read with no Worker, and its sheet and columns can be changed', async () => {
  const page = await openLibrary(await openPump());
  await page.evaluate('delete window.Worker; delete window.DOMParser');
  await pickLibrary(page, await pharmacyWorkbook());
  await countsRead(page, '144 new', '6 skipped');
  await tapLabel(page, 'Sheet: Continuous-Bolus');
  await tapLabel(page, /^Intermittent/, 'radio');
  await countsRead(page, '950 new', '0 skipped');
  await tapLabel(page, /^Duration hard min: O/);
  await tapLabel(page, 'No column', 'radio');
  await page
    .getByText(/· min\s+Soft min 30 · Soft max 90$/)
    .first()
    .waitFor();
  await confirmImport(page);
  await page.reload();
  await openLibrary(page);
  expect(await page.getByText(/^\d+ entries$/).innerText()).toBe('997 entries');
});

test('an imported drug in each dose unit can be programmed on the pump', async () => {
  // The amount in 100 mL, the dose unit, a dose, and its rate for 80 kg.
  const drips = [
    ['1.6,mg', 'µg/kg/min', '0.1', '30'],
    ['20,mg', 'mcg/min', '10', '3'],
    ['400,mcg', 'mcg/kg/hr', '0.5', '10'],
    ['1,mg', 'mcg/hr', '50', '5'],
    ['0.5,mg', 'nanogram/kg/min', '25', '24'],
    ['10,mg', 'mg/hr', '5', '50'],
    ['200,mg', 'mg/min', '0.5', '15'],
    ['1,gram', 'mg/kg/h', '2', '16'],
    ['4,gram', 'gram/h', '1', '25'],
    ['5000,unit', 'Units/hr', '1000', '20'],
    ['10000,UI', 'UI/kg/h', '18', '14.4'],
    ['20,unit', 'unit/min', '0.03', '9'],
    ['1,unit', 'mUnits/min', '2', '12'],
    ['10,mEq', 'mEq/hr', '10', '100'],
    ['15,mmol', 'mmol/h', '6', '40'],
    ['100,mg', 'mg/kg/day', '6', '20'],
    [',', 'mL/kg/hr', '2', '160'],
    [',', 'mL/hr', '75', '75'],
  ];
  const rows = drips.map(([amount, unit], at) => `Ward,Drip ${at + 10},${amount},100,${unit},,,,`);
  const page = await openLibrary(await openPump());
  await pickLibrary(page, lines(TEMPLATE_HEADER, ...rows));
  await tapLabel(page, 'Replace', 'radio');
  await confirmImport(page);
  await tap(page, 'back-to-pump');

  for (const [at, [, unit, dose, rate]] of drips.entries()) {
    await tap(page, 'key-channel-select', 'module-A-door', 'module-A-door');
    await tapLabel(page, new RegExp(`^Drip ${at + 10} `));
    if (unit.includes('/kg')) await tap(page, 'key-8', 'key-0', 'key-enter');
    await tapNumber(page, dose);
    await tap(page, 'key-enter');
    const shown = await page.getByTestId('draft-rate').innerText();
    expect([unit, /[\d.]+/.exec(shown)[0]]).toEqual([unit, rate]);
    await tap(page, 'key-5', 'key-0', 'key-enter', 'key-enter', 'key-start');
    await page.getByTestId('module-A-rate').filter({ hasText: rate }).waitFor();
    await tap(page, 'key-channel-off');
  }
});

test("an export in Spain's format imports on a device in the US with no question or change", async () => {
  const file = await exported(await openLibrary(await openPump({ locale: 'es-ES' })), 'Exportar');
  expect(file).toContain('UCI de adultos;Noradrenalina;3,2;mg;50;mcg/kg/min;0,005;0,01;0,3;1;');
  const page = await openLibrary(await openPump());
  await pickLibrary(page, file);
  await countsRead(page, '0 new', '0 changed', '47 unchanged', '0 skipped');
});

test.each([
  ['landscape', 'en-US'],
  ['smallPhone', 'es-ES'],
])('the preview and its result pass axe and take 200%% text: %s, %s', async (size, locale) => {
  const page = await openLibrary(await openPump({ size, locale }));
  const rows = [
    ',Heparin,25000,units,250,units/h,100,400,"1,500",3500',
    'Ward,A,4,mg,50,mg/h,,,,',
    'Ward,B,4,mg,50,mg/m2,,,,',
  ];
  await pickLibrary(page, lines(TEMPLATE_HEADER, ...rows));
  await tapLabel(page, /^1500 /, 'radio');
  await page.getByTestId('import-counts').waitFor();
  for (const step of [async () => {}, () => confirmImport(page)]) {
    await step();
    expect(await axeViolations(page)).toEqual([]);
    await doubleText(page);
    expect(await cutOffTexts(page)).toEqual([]);
  }
});

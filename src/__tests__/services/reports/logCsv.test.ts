import Papa from 'papaparse';

import { logCsv, logFileName } from '@/services/reports/logCsv';

import { libraryDrug, running } from '../../support/bedside';
import { SPAIN, US } from '../../support/locales';
import { storedSession } from '../../support/records';

const startedAt = new Date(2027, 0, 7, 10, 20, 5).getTime();

const bedside = running({ drug: libraryDrug('ICU:norepinephrine-4mg'), weightKg: 80, dose: 0.1 })
  .wait(90_500)
  .titrate('A', 0.15);
const { events } = storedSession('lesson', bedside.events, { startedAt });

async function rowsOf(locale, pages = [{ items: events, unreadable: [] }]) {
  let file = '';
  for await (const chunk of logCsv(pages, locale)) file += chunk;
  return Papa.parse(file, { header: true, skipEmptyLines: true }).data;
}

test('each event is a row, with its figures in cells of their own', async () => {
  const rows = await rowsOf(US);
  expect(rows.map((row) => Number(row['No.']))).toEqual(events.map(({ seq }) => seq));
  expect(rows.find((row) => row.Type === 'Titration')).toMatchObject({
    'Date and time': '2027-01-07 10:21:35',
    'Pump time (s)': '90.5',
    Channel: 'A',
    By: 'Learner',
    Drug: 'Norepinephrine 4 mg/250 mL',
    'Weight (kg)': '80',
    Dose: '0.15',
    'Dose unit': 'mcg/kg/min',
    'Rate (mL/h)': '45',
    'VTBI (mL)': '',
  });
  expect(rows.at(-1)).toMatchObject({ 'Rate (mL/h)': '45', 'Delivered (mL)': '0.754' });
});

test('in Spain the words are Spanish and the numbers have a decimal comma', async () => {
  expect((await rowsOf(SPAIN)).find((row) => row.Tipo === 'Ajuste')).toMatchObject({
    'Tiempo de la bomba (s)': '90,5',
    Fármaco: 'Noradrenalina 4 mg/250 mL',
    Dosis: '0,15',
  });
});

test('an event that cannot be read keeps its place', async () => {
  const [first, , third, fourth] = events;
  const rows = await rowsOf(US, [
    { items: [first, third], unreadable: [{ id: '2', json: '{' }] },
    { items: [fourth], unreadable: [] },
  ]);
  expect(rows.map((row) => row['No.'])).toEqual(['1', '2', '3', '4']);
  expect(rows[1].Event).toBe('This event cannot be read');
});

test('the file is named after the start of its session', () => {
  expect(logFileName(startedAt, US)).toBe('infudojo-log-2027-01-07-10-20-05.csv');
});

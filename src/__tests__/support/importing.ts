import { readFileSync } from 'node:fs';
import path from 'node:path';

import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { incomingOf } from '@/services/transfer/merge/libraryContents';
import { openFile } from '@/services/transfer/openFile';
import { previewLibrary } from '@/services/transfer/previewLibrary';

export const SAMPLES = ['template', 'pharmacy-export', 'area-report', 'typed-in-spain'];

export const SAMPLE_ENTRIES = [
  'Cardiac ICU | Heparin | 25000 units/500 | units/h | -/400/2000/-',
  'Cardiac ICU | Milrinone | 20 mg/100 | mcg/kg/min | -/0.125/0.5/0.75',
  'Labour ward | Oxytocin | 10 units/1000 | milliunits/min | -/1/20/40',
];

export const TEMPLATE_HEADER =
  'Care area,Drug,Amount,Amount unit,Diluent mL,Dose unit,Hard min,Soft min,Soft max,Hard max';

export const noPause = async () => {};

export const shippedLibrary = () => ({
  careAreas: builtInCareAreas(),
  drugs: builtInDrugs(),
  defaultCareAreaId: 'ICU',
});

const emptyLibrary = () => ({ ...shippedLibrary(), drugs: [] });

export const fixture = (name) => readFileSync(path.join(__dirname, '../fixtures', name));
export const sample = (name) => fixture(`libraryFiles/${name}.csv`).toString();
export const lines = (...rows) => `${rows.join('\n')}\n`;

export function open(content, name = 'file') {
  const bytes = Uint8Array.from(Buffer.from(content));
  return openFile({ name, sizeBytes: bytes.length, readBytes: async () => bytes }, noPause);
}

/** An entry on one line, with its limits as hard min/soft min/soft max/hard max. */
export function entryLine(drug, careAreas) {
  const { name } = careAreas.find(({ id }) => id === drug.careAreaId);
  const amount = drug.concentrationUnit
    ? `${drug.concentrationAmount} ${drug.concentrationUnit}/`
    : '';
  const limits = [drug.hardMin, drug.softMin, drug.softMax, drug.hardMax].map(
    (each) => each ?? '-',
  );
  const names = [name.en || name.es, drug.name.en || drug.name.es];
  return [...names, amount + drug.diluentMl, drug.doseUnit, limits.join('/')].join(' | ');
}

/** The preview of a library file, with its entries as sorted lines and its skips as `row code`. */
export async function previewOf(
  content,
  { library = emptyLibrary(), language = 'en', ...choices } = {},
) {
  const { sheets } = await open(content);
  const context = { library, language, batchId: `new${library.drugs.length}`, pace: noPause };
  const preview = await previewLibrary(sheets, choices, context);
  if (!preview.outcome) return preview;
  const drugs = incomingOf(preview.outcome.drugs);
  const careAreas = incomingOf(preview.outcome.careAreas);
  return {
    ...preview,
    drugs,
    careAreas,
    entries: drugs.map((drug) => entryLine(drug, careAreas)).sort(),
    skips: preview.outcome.skipped.map(({ number, reason }) => `${number} ${reason.code}`),
  };
}

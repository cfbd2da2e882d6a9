import fc from 'fast-check';
import Papa from 'papaparse';

import { libraryCsv, templateCsv } from '@/services/transfer/libraryCsv';

import { anyLibrary, contentOf } from '../../support/anyLibrary';
import { noPause, previewOf, shippedLibrary, TEMPLATE_HEADER } from '../../support/importing';

const NOTHING = { careAreas: [], drugs: [], defaultCareAreaId: 'ICU' };
const LOCALES = ['en', 'es'].flatMap((language) =>
  ['.', ','].map((decimalMark) => ({ language, decimalMark })),
);
const anyLocale = fc.constantFrom(...LOCALES);

async function exported(library, locale) {
  let text = '';
  for await (const chunk of libraryCsv(library, locale, noPause)) text += chunk;
  return text;
}

test.each(LOCALES)('the built-in library comes back whole, with its ids, in %p', async (locale) => {
  const library = shippedLibrary();
  const { drugs, careAreas } = await previewOf(await exported(library, locale), {
    library: NOTHING,
  });
  const byId = (a, b) => a.id.localeCompare(b.id);
  expect(drugs.sort(byId)).toEqual(library.drugs.sort(byId));
  expect(careAreas).toEqual(library.careAreas);
});

test('any library comes back whole on another device, with no question', async () => {
  await fc.assert(
    fc.asyncProperty(anyLibrary, anyLocale, anyLocale, async (library, from, { language }) => {
      const preview = await previewOf(await exported(library, from), {
        library: NOTHING,
        language,
      });
      expect(preview.skips).toEqual([]);
      expect(contentOf(preview)).toEqual(contentOf(library));
    }),
    { numRuns: 400 },
  );
});

test('importing an export on the same device changes nothing', async () => {
  const untouched = { added: [], changed: [], absent: [] };
  await fc.assert(
    fc.asyncProperty(anyLibrary, anyLocale, async (library, locale) => {
      const { outcome } = await previewOf(await exported(library, locale), { library });
      expect(outcome).toMatchObject({ drugs: untouched, careAreas: untouched, skipped: [] });
    }),
    { numRuns: 400 },
  );
});

test('no cell of an export is a formula', async () => {
  await fc.assert(
    fc.asyncProperty(anyLibrary, async (library) => {
      const cells = Papa.parse(await exported(library, LOCALES[0]), { delimiter: ',' }).data.flat();
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    }),
  );
});

test("an export begins with the template's columns", async () => {
  expect(templateCsv(LOCALES[0])).toBe(`\ufeff${TEMPLATE_HEADER}\r\n`);
  expect(await exported(shippedLibrary(), LOCALES[0])).toMatch(`\ufeff${TEMPLATE_HEADER},`);
});

test.each(LOCALES)('a row typed into the template for %p is read', async (locale) => {
  const row =
    locale.decimalMark === '.' ? 'W,A,4,mg,50,mg/h,0.5,1,2,3' : 'W;A;4;mg;50;mg/h;0,5;1;2;3';
  expect((await previewOf(templateCsv(locale) + row)).entries).toEqual([
    'W | A | 4 mg/50 | mg/h | 0.5/1/2/3',
  ]);
});

import { readdirSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.resolve(__dirname, '../../../services/i18n/messages');

const catalogues = readdirSync(FOLDER, { recursive: true })
  .filter((file) => file.endsWith('.ts'))
  .flatMap((file) => Object.entries(jest.requireActual(path.join(FOLDER, file))));

const textsOf = (message) => (typeof message === 'string' ? [message] : Object.values(message));
const placeholdersIn = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();

/** A singular may spell its count out, so only the plural must name it. */
function shapeOf(message) {
  if (typeof message === 'string') return placeholdersIn(message);
  return { one: placeholdersIn(`${message.one} %{count}`), other: placeholdersIn(message.other) };
}

const shapesOf = (messages) =>
  Object.fromEntries(Object.entries(messages).map(([key, message]) => [key, shapeOf(message)]));

test('the catalogues are found', () => {
  expect(catalogues.map(([name]) => name)).toContain('commonMessages');
});

describe.each(catalogues)('%s', (_name, { en, es }) => {
  test('English and Spanish have the same keys and placeholders', () => {
    expect(shapesOf(es)).toEqual(shapesOf(en));
  });

  test('Spanish keeps to estudiante, orden, criterio and anular', () => {
    const otherTerms = /alumn|prescripci|comprobaci|sobrepas/i;
    const texts = Object.values(es).flatMap(textsOf);
    expect(texts.filter((text) => otherTerms.test(text))).toEqual([]);
  });

  test('no text is empty or has a mistyped placeholder', () => {
    const texts = [...Object.values(en), ...Object.values(es)].flatMap(textsOf);
    const faulty = texts.filter(
      (text) => text === '' || /[{}]/.test(text.replace(/%\{\w+\}/g, '')),
    );
    expect(faulty).toEqual([]);
  });
});

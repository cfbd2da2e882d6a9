import { readUnit } from '../entries/readUnit';
import { cellText, rowTexts, type Cell } from '../sheets/sheet';
import { headerMeaning, namesLimit } from './headerMeaning';
import { isHeaderText, readHeader, type Concept } from './headerWords';

const MAX_HEADER_ROWS = 3;
const MAX_COLUMNS = 256;
const FEWEST_KNOWN_HEADERS = 3;
const MOST_WORDS_OF_GROUP = 5;
const GROUP_WORDS: Concept[] = [
  'dose',
  'rate',
  'duration',
  'bolus',
  'loading',
  'concentration',
  'weight',
  'foreign',
  'soft',
  'hard',
  'min',
  'max',
];

export interface Header {
  /** One for each column. */
  texts: string[];
  rowCount: number;
}

export function hasFigure(cells: readonly Cell[]): boolean {
  return cells.some((cell) =>
    typeof cell === 'string' ? /^\s*[.,]?\d/.test(cell) : typeof cell === 'number',
  );
}

function bareUnit(text: string): string | null {
  const unit = text.replace(/^[([]|[)\]]$/g, '');
  return readUnit(unit) && (unit !== text || !isHeaderText(text)) ? unit : null;
}

function namesGroup(text: string): boolean {
  const { concepts } = readHeader(headerText(text));
  const isRemark = text.includes(': ') || text.split(/\s+/).length > MOST_WORDS_OF_GROUP;
  return GROUP_WORDS.some((word) => concepts.has(word)) && !concepts.has('drug') && !isRemark;
}

/** A lone text is a title, unless it is a word such as "Bolus" over some of the columns. */
function isHeaderRow(cells: Cell[], isFirst: boolean): boolean {
  if (hasFigure(cells)) return false;
  const texts = rowTexts(cells).filter(headerText);
  const known = texts.filter((text) => isHeaderText(text) || (!isFirst && bareUnit(text)));
  if (!isFirst) return known.length > texts.length / 2 && !isEntryWithoutFigures(texts);
  const [lone] = texts;
  if (texts.length > 1) return known.length > 1 || texts.some(namesGroup);
  if (!lone || !namesGroup(lone)) return false;
  return isHeaderText(lone) || cells.findIndex((cell) => cellText(cell) !== '') > 1;
}

function isEntryWithoutFigures(texts: string[]): boolean {
  return texts.filter(isHeaderText).length < 2 && !texts.every(bareUnit);
}

/** In a CSV file, a merged header is its first cell and then empty ones. */
function spreadGroups(upper: string[], lower: string[]): string[] {
  let group = '';
  return lower.map((below, index) => {
    const own = upper[index] ?? '';
    if (own || !below) group = below && !bareUnit(below) ? own : '';
    return own || group;
  });
}

/** A group such as "Identification" adds nothing to "Drug". One over a limit always counts. */
function joinHeaders(upper: string, lower: string): string {
  if (!upper || !lower || upper === lower) return lower || upper;
  const unit = bareUnit(lower);
  const joined = unit ? `${upper} (${unit})` : `${upper} ${lower}`;
  const { concepts } = readHeader(upper);
  const isOtherDose = concepts.has('bolus') || concepts.has('loading') || concepts.has('foreign');
  const alone = headerMeaning(lower);
  const namesEntry = alone.kind === 'field' && ['name', 'careArea'].includes(alone.field);
  if (namesEntry) return lower;
  const counts = unit || isOtherDose || namesLimit(lower) || headerMeaning(joined).kind !== 'other';
  return counts ? joined : lower;
}

function joinRows(rows: Cell[][]): string[] {
  const width = Math.min(MAX_COLUMNS, Math.max(...rows.map((cells) => cells.length)));
  return rows
    .map((cells) => Array.from({ length: width }, (_, at) => headerText(cells[at])))
    .reduceRight((lower, upper) =>
      spreadGroups(upper, lower).map((group, index) => joinHeaders(group, lower[index] ?? '')),
    );
}

function headerText(cell: Cell): string {
  return cellText(cell)
    .slice(0, 300)
    .replace(/\s+/g, ' ')
    .replace(/^[-–—]$/, '');
}

/** The header that begins at this row, if one does. It may span up to three rows. */
export function headerAt(rows: Cell[][], start: number): Header | null {
  const block: Cell[][] = [];
  for (let at = start; at < start + MAX_HEADER_ROWS; at++) {
    const cells = rows[at];
    if (!cells || !isHeaderRow(cells, at === start)) break;
    block.push(cells);
  }
  if (block.length === 0) return null;
  const texts = joinRows(block);
  const known = new Set(texts.filter((text) => headerMeaning(text).kind !== 'other'));
  return known.size >= FEWEST_KNOWN_HEADERS ? { texts, rowCount: block.length } : null;
}

/** For a table whose headers are unknown words: any row of several texts. */
export function anyHeaderAt(rows: Cell[][], start: number): Header | null {
  const cells = rows[start] ?? [];
  if (hasFigure(cells) || rowTexts(cells).length < FEWEST_KNOWN_HEADERS) return null;
  return { texts: joinRows([cells]), rowCount: 1 };
}

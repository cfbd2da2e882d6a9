import { flowingLabel } from '@/services/debrief/flow';
import { eventWords } from '@/services/i18n/describeEvent';
import { formatter } from '@/services/i18n/format';
import type { Locale } from '@/services/i18n/locale';
import { logMessages } from '@/services/i18n/messages/log';
import { translator } from '@/services/i18n/translator';
import { MS_PER_SECOND } from '@/services/pump/clock';
import type { Program } from '@/services/pump/program';
import { toMl } from '@/services/pump/volume';
import type { Listing } from '@/services/records/parseRecords';
import type { EventDetail, EventLogEntry } from '@/services/session/eventLog';

import { csvFile, csvRows, type CsvCell } from './csv';

const COLUMNS = [
  ...['seq', 'wallTime', 'simTime', 'type', 'channel', 'by', 'event', 'details'],
  ...['drug', 'weight', 'dose', 'doseUnit', 'rate', 'vtbi', 'delivered'],
] as const;

type Cells = Partial<Record<(typeof COLUMNS)[number], CsvCell>>;
type LogRow = Cells & { seq: number };

function programCells(program: Program, locale: Locale): Cells {
  const format = formatter(locale);
  return {
    drug: program.drug && format.drug(program.drug),
    weight: program.weightKg,
    dose: program.doseValue,
    doseUnit: program.doseValue === null ? null : format.unit(program.doseUnit),
    rate: program.rateMlH,
    vtbi: program.vtbiMl,
  };
}

/** The figures again, as numbers that a spreadsheet can sort and plot. */
function figureCells(detail: EventDetail, locale: Locale): Cells {
  if (detail.code === 'titrated') {
    return { ...programCells(detail.program, locale), vtbi: detail.typedVtbiMl };
  }
  if ('program' in detail) return programCells(detail.program, locale);
  if (detail.code !== 'reading') return {};
  const { reading } = detail;
  const label = flowingLabel(reading);
  return {
    drug: label && formatter(locale).drug(label),
    rate: reading.flowMlH,
    delivered: toMl(reading.delivered, 3),
  };
}

function rowOf(event: EventLogEntry, locale: Locale): LogRow {
  const t = translator(logMessages, locale);
  const [headline, details] = eventWords(event.detail, locale);
  return {
    ...figureCells(event.detail, locale),
    seq: event.seq,
    wallTime: formatter(locale).isoDateTime(event.wallTime),
    simTime: event.simTime / MS_PER_SECOND,
    type: t(`type.${event.type}`),
    channel: event.moduleSlot,
    by: t(`by.${event.by}`),
    event: headline,
    details,
  };
}

/** A session's log, a page at a time. An event that cannot be read keeps its row, and says so. */
export async function* logCsv(
  pages: AsyncIterable<Listing<EventLogEntry>>,
  locale: Locale,
): AsyncGenerator<string> {
  const t = translator(logMessages, locale);
  yield csvFile([COLUMNS.map((column) => t(`column.${column}`))], locale.decimalMark);
  for await (const { items, unreadable } of pages) {
    const rows: LogRow[] = [
      ...items.map((event) => rowOf(event, locale)),
      ...unreadable.map(({ id }) => ({ seq: Number(id), event: t('unreadableRow') })),
    ];
    rows.sort((a, b) => a.seq - b.seq);
    const cells = rows.map((row) => COLUMNS.map((column) => row[column] ?? null));
    yield csvRows(cells, locale.decimalMark);
  }
}

/** `infudojo-log-2027-01-07-10-20-05.csv` */
export function logFileName(startedAt: number, locale: Locale): string {
  const stamp = formatter(locale).isoDateTime(startedAt).replace(/\D/g, '-');
  return `${translator(logMessages, locale)('fileName')}-${stamp}.csv`;
}

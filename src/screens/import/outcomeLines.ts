import { formatter } from '@/services/i18n/format';
import type { Locale } from '@/services/i18n/locale';
import { importMessages } from '@/services/i18n/messages/import';
import { translator } from '@/services/i18n/translator';
import type { FilePreview } from '@/services/runtime/transfer/previewFile';
import type { SkippedRow } from '@/services/transfer/entries/rowFault';
import type { MergeMode } from '@/services/transfer/merge/libraryChanges';
import type { Comparison } from '@/services/transfer/merge/libraryContents';
import { joinFacts } from '@/utils/joinFacts';

import { skipInWords } from './faultWords';
import {
  careAreaWords,
  changesInWords,
  drugWords,
  scenarioWords,
  sessionWords,
  type RecordWords,
} from './recordWords';

export interface Line {
  title: string;
  subtitle?: string;
  details?: string[];
}

export type Fate = 'added' | 'changed' | 'kept' | 'unchanged' | 'skipped' | 'removed';

/** A line is worded only when it is shown, since a file may hold 20,000. */
export type OutcomeLines = Record<Fate, (() => Line)[]>;

function skippedLine(row: SkippedRow, namesSheet: boolean, locale: Locale): Line {
  const place = translator(importMessages, locale)('row', { row: String(row.number) });
  return {
    title: joinFacts([namesSheet && row.sheet, place, row.text]),
    details: [skipInWords(row.reason, locale)],
  };
}

/** What becomes of each record of the file, and of those that it would remove. */
export function outcomeLines(preview: FilePreview, mode: MergeMode, locale: Locale): OutcomeLines {
  const lines: OutcomeLines = {
    added: [],
    changed: [],
    kept: [],
    unchanged: [],
    skipped: [],
    removed: [],
  };
  if (!preview.outcome) return lines;

  function list<Item>(
    part: Partial<Comparison<Item>>,
    words: (item: Item, locale: Locale) => RecordWords,
  ): void {
    const { added = [], changed = [], unchanged = [], absent = [] } = part;
    for (const item of added) lines.added.push(() => words(item, locale));
    for (const item of unchanged) lines.unchanged.push(() => words(item, locale));
    for (const item of mode === 'replace' ? absent : [])
      lines.removed.push(() => words(item, locale));
    for (const { before, after } of changed) {
      lines[mode === 'keep' ? 'kept' : 'changed'].push(() => {
        const old = words(before, locale);
        const details = changesInWords(old, words(after, locale), locale);
        return { title: old.title, subtitle: old.subtitle.split('\n')[0], details };
      });
    }
  }

  const { careAreas, drugs } = preview.outcome;
  if (preview.kind === 'library') {
    // The counts are of entries. A care area is listed only where a stored one would change.
    list({ changed: careAreas.changed }, careAreaWords);
    const namesSheet = (preview.sheetChoices[preview.sheet]?.sheets.length ?? 0) > 1;
    lines.skipped = preview.outcome.skipped.map(
      (row) => () => skippedLine(row, namesSheet, locale),
    );
  } else {
    const { scenarios } = preview.outcome;
    list(preview.kind === 'pack' ? { ...scenarios, absent: [] } : scenarios, scenarioWords);
    list(careAreas, careAreaWords);
  }
  const areas = [...preview.library.careAreas, ...careAreas.added];
  const areaNames = new Map(areas.map(({ id, name }) => [id, formatter(locale).text(name)]));
  list(drugs, (drug) => drugWords(drug, areaNames.get(drug.careAreaId) ?? '', locale));
  if (preview.kind === 'backup') list({ ...preview.outcome.sessions, absent: [] }, sessionWords);
  return lines;
}

import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Banner } from '@/components/ui/Banner';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { importMessages } from '@/services/i18n/messages/import';
import { modesOf, type FilePreview } from '@/services/runtime/transfer/previewFile';
import { LIMIT_NAMES } from '@/services/clinical/limits';
import type { MergeMode } from '@/services/transfer/merge/libraryChanges';
import { incomingOf } from '@/services/transfer/merge/libraryContents';
import type { ImportOutcome } from '@/services/transfer/previewLibrary';

import { Counts } from './Counts';
import { LineList } from './LineList';
import type { OutcomeLines } from './outcomeLines';

const LISTS = ['skipped', 'changed', 'kept', 'removed', 'added'] as const;
const MOST_AREAS_NAMED = 20;

interface OutcomeProps {
  preview: FilePreview;
  lines: OutcomeLines;
  mode: MergeMode;
  onMode: (mode: MergeMode) => void;
}

function SheetNotes({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const t = useTranslator(importMessages);
  const format = useFormat();
  const drugs = incomingOf(outcome.drugs);
  const count = drugs.filter((drug) => LIMIT_NAMES.every((name) => drug[name] === null)).length;
  const areas = outcome.careAreas.added;
  const names = areas.slice(0, MOST_AREAS_NAMED).map(({ name }) => format.text(name));
  if (areas.length > MOST_AREAS_NAMED) names.push('…');
  return (
    <>
      {count > 0 && <Banner tone="caution" message={t('withoutLimits', { count })} />}
      {outcome.readings.map((reading) => (
        <Banner key={reading} tone="neutral" message={t(`read.${reading}`)} />
      ))}
      {areas.length > 0 && (
        <Banner
          tone="neutral"
          message={t('newAreas', { count: areas.length, names: names.join(', ') })}
        />
      )}
    </>
  );
}

/** What confirming would do. */
export function Outcome({ preview, lines, mode, onMode }: OutcomeProps): ReactElement {
  const t = useTranslator(importMessages);
  const modes = modesOf(preview);
  const isSheet = preview.kind === 'library';
  const help = preview.kind === 'backup' && mode === 'replace' ? 'restore' : mode;
  const hasNews = LISTS.some((fate) => fate !== 'skipped' && lines[fate].length > 0);
  const isKnown = preview.kind !== 'backup' && !hasNews && !preview.outcome?.careAreas.added.length;
  return (
    <>
      <Counts lines={lines} isSheet={isSheet} />
      {modes.length === 0 && isSheet && <Banner tone="danger" message={t('nothingUsable')} />}
      {modes.length > 0 && (
        <SegmentedControl
          label={t('mode')}
          hint={t(`modeHelp.${help}`)}
          options={modes.map((value) => ({ value, label: t(`mode.${value}`) }))}
          value={mode}
          onChange={onMode}
        />
      )}
      {modes.length > 0 && isKnown && <Banner tone="neutral" message={t('nothingNew')} />}
      {isSheet && preview.outcome && <SheetNotes outcome={preview.outcome} />}
      {LISTS.map((fate) => (
        <LineList key={fate} title={t(`list.${fate}`)} lines={lines[fate]} />
      ))}
    </>
  );
}

import type { ReactElement } from 'react';

import { NumberField } from '@/components/form/NumberField';
import { Select } from '@/components/form/Select';
import { TimeOffsetField } from '@/components/form/TimeOffsetField';
import { useTranslator } from '@/services/i18n/hooks';
import { editorCheckMessages } from '@/services/i18n/messages/editorChecks';
import { scenarioFieldMessages } from '@/services/i18n/messages/scenarioFields';
import type { CheckDraft } from '@/services/scenario/authoring/checkDraft';

import { useSlots } from '../editorContext';
import { partOf, type Part } from '../fields/part';
import { SlotChips } from '../fields/SlotChips';
import { useFields } from '../fields/useFields';
import { DeadlinePicker, OpeningPicker } from './MomentPicker';
import { ChannelPicker, useSegmentOptions } from './pickers';
import { Sentence } from './Sentence';

/** A Gap or an Excess check: some channels, and the longest that it may last. */
export function TimeLimitCheck(check: Part<CheckDraft<'gap' | 'excess'>>): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const shared = useTranslator(scenarioFieldMessages);
  const { field, typed } = useFields(check);
  const slots = useSlots();
  const pickers = {
    slots: (
      <SlotChips variant="inline" label={shared('channels')} offered={slots} {...field('slots')} />
    ),
    time: <TimeOffsetField variant="inline" label={t('longest')} {...typed('maxSec')} />,
  };
  return <Sentence message={`sentence.${check.value.kind}`} pickers={pickers} />;
}

export function VolumeCheck(check: Part<CheckDraft<'volume'>>): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const { field, typed } = useFields(check);
  const sources = [{ value: null, label: t('anyFluid') }, ...useSegmentOptions()];
  const pickers = {
    slot: <ChannelPicker {...field('slot')} />,
    min: <NumberField variant="inline" label={t('least')} unit="mL" {...typed('minMl')} />,
    max: <NumberField variant="inline" label={t('most')} unit="mL" {...typed('maxMl')} />,
    source: <Select variant="inline" label={t('segment')} options={sources} {...field('source')} />,
    from: <OpeningPicker label={t('countedFrom')} {...partOf(check, 'from')} />,
    by: <DeadlinePicker {...partOf(check, 'by')} />,
  };
  return <Sentence message="sentence.volume" pickers={pickers} />;
}

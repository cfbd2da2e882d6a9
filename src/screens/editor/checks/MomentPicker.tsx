import type { ReactElement } from 'react';

import type { Option } from '@/components/form/option';
import { Select } from '@/components/form/Select';
import { TimeOffsetField } from '@/components/form/TimeOffsetField';
import { useTranslator } from '@/services/i18n/hooks';
import { editorCheckMessages } from '@/services/i18n/messages/editorChecks';
import type { MomentDraft } from '@/services/scenario/authoring/checkDraft';
import { anchorKey } from '@/services/scenario/triggerKeys';
import type { TypedNumber } from '@/utils/unfinished';

import { useStepIds } from '../editorContext';
import type { Part } from '../fields/part';
import { useFaultAt } from '../fields/useFields';
import { useTriggers } from '../useTriggers';
import { Sentence } from './Sentence';

type TimedMoment = Exclude<MomentDraft, { after: 'end' }>;

interface Anchor extends Option<string> {
  moment: TimedMoment;
}

interface MomentPickerProps extends Part<TimedMoment | null> {
  label: string;
  /** What it means here to name no time. */
  untimedLabel: string;
}

function useAnchors(plusSec: TypedNumber): Anchor[] {
  const t = useTranslator(editorCheckMessages);
  const steps = useStepIds().map((stepId, index) => ({
    label: t('stepAt', { position: index + 1 }),
    moment: { after: 'step', stepId, plusSec } as const,
  }));
  const actions = useTriggers().map(({ label, trigger }) => ({
    label,
    moment: { after: 'action', ...trigger, plusSec } as const,
  }));
  const start = { label: t('theStart'), moment: { after: 'start', plusSec } as const };
  return [start, ...steps, ...actions].map((each) => ({ ...each, value: anchorKey(each.moment) }));
}

function MomentPicker(props: MomentPickerProps): ReactElement {
  const { label, untimedLabel, value, onChange, faults } = props;
  const t = useTranslator(editorCheckMessages);
  const faultAt = useFaultAt(faults);
  const anchors = useAnchors(value?.plusSec ?? null);
  const type = (plusSec: TypedNumber): void => onChange(value && { ...value, plusSec });

  const anchor = (
    <Select
      variant="inline"
      label={label}
      options={[{ value: null, label: untimedLabel }, ...anchors]}
      value={value && anchorKey(value)}
      onChange={(key) => onChange(anchors.find((each) => each.value === key)?.moment ?? null)}
      {...faultAt('after')}
    />
  );
  const time = value && (
    <TimeOffsetField
      variant="inline"
      label={t('timeOf', { moment: label })}
      value={value.plusSec}
      onChange={type}
      onUnreadable={type}
      {...faultAt('plusSec')}
    />
  );
  const message = value ? 'sentence.moment' : 'sentence.untimed';
  return <Sentence message={message} pickers={{ time, anchor }} />;
}

/** A deadline with no time is the end of the run. */
export function DeadlinePicker({ value, onChange, faults }: Part<MomentDraft>): ReactElement {
  const t = useTranslator(editorCheckMessages);
  return (
    <MomentPicker
      label={t('deadline')}
      untimedLabel={t('theEnd')}
      value={value.after === 'end' ? null : value}
      onChange={(moment) => onChange(moment ?? { after: 'end' })}
      faults={faults}
    />
  );
}

/** Where a window opens. With no time, it is open from the first moment. */
export function OpeningPicker(props: Part<MomentDraft | null> & { label: string }): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const value = props.value?.after === 'end' ? null : props.value;
  return <MomentPicker {...props} value={value} untimedLabel={t('theBeginning')} />;
}

import type { ReactElement } from 'react';

import { NumberField } from '@/components/form/NumberField';
import { Select } from '@/components/form/Select';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { editorCheckMessages } from '@/services/i18n/messages/editorChecks';
import { ALARM_KINDS } from '@/services/pump/alarmPolicy';
import type { CheckDraft } from '@/services/scenario/authoring/checkDraft';
import { MAX_SEQUENCE_LENGTH } from '@/services/scenario/checkSchema';
import {
  COUNTED_EVENTS,
  LEARNER_ACTIONS,
  type LearnerAction,
} from '@/services/scenario/learnerActions';

import { itemsOf, partOf, type Part } from '../fields/part';
import { useFaultAt, useFields } from '../fields/useFields';
import { DeadlinePicker } from './MomentPicker';
import { ChannelPicker, useActionOptions, useSlotOptions } from './pickers';
import { Sentence } from './Sentence';

export function ActionCheck(check: Part<CheckDraft<'action'>>): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const { field } = useFields(check);
  const actions = useActionOptions(LEARNER_ACTIONS);
  const slots = [{ value: null, label: t('any') }, ...useSlotOptions()];
  const pickers = {
    action: <Select variant="inline" label={t('action')} options={actions} {...field('action')} />,
    slot: <Select variant="inline" label={t('channel')} options={slots} {...field('slot')} />,
    by: <DeadlinePicker {...partOf(check, 'by')} />,
  };
  return <Sentence message="sentence.action" pickers={pickers} />;
}

function ActionsInOrder(sequence: Part<LearnerAction[]>): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const actions = useActionOptions(LEARNER_ACTIONS);
  const faultAt = useFaultAt(sequence.faults);
  return (
    <>
      {itemsOf(sequence).map(({ value, onChange, onRemove }, index) => (
        <Select
          key={index}
          variant="inline"
          label={t('actionAt', { position: index + 1 })}
          options={[{ value: null, label: t('removeAction') }, ...actions]}
          value={value}
          onChange={(action) => (action ? onChange(action) : onRemove())}
        />
      ))}
      {sequence.value.length < MAX_SEQUENCE_LENGTH && (
        <Select
          variant="inline"
          label={t('actionAt', { position: sequence.value.length + 1 })}
          placeholder={t('addAction')}
          options={actions}
          value={null}
          onChange={(action) => sequence.onChange([...sequence.value, action])}
          {...faultAt()}
        />
      )}
    </>
  );
}

export function SequenceCheck(check: Part<CheckDraft<'sequence'>>): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const term = useTranslator(clinicalMessages);
  const { field } = useFields(check);
  const alarms = ALARM_KINDS.map((value) => ({ value, label: term(`alarm.${value}`) }));
  const pickers = {
    alarm: <Select variant="inline" label={t('alarm')} options={alarms} {...field('alarm')} />,
    slot: <ChannelPicker {...field('slot')} />,
    actions: <ActionsInOrder {...partOf(check, 'actions')} />,
  };
  return <Sentence message="sentence.sequence" pickers={pickers} />;
}

export function CountCheck(check: Part<CheckDraft<'count'>>): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const { field, typed } = useFields(check);
  const events = useActionOptions(COUNTED_EVENTS);
  const pickers = {
    event: <Select variant="inline" label={t('event')} options={events} {...field('event')} />,
    times: <NumberField variant="inline" label={t('times')} {...typed('times')} />,
  };
  return <Sentence message="sentence.count" pickers={pickers} />;
}

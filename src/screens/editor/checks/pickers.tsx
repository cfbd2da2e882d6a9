import type { ReactElement } from 'react';

import type { Option } from '@/components/form/option';
import { Select } from '@/components/form/Select';
import { useTranslator } from '@/services/i18n/hooks';
import { actionMessages } from '@/services/i18n/messages/actions';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { editorCheckMessages } from '@/services/i18n/messages/editorChecks';
import { SEGMENT_KINDS, type SegmentKind, type Slot } from '@/services/pump/slots';
import type { CountedEvent } from '@/services/scenario/learnerActions';

import { useSlots } from '../editorContext';
import type { BoundField } from '../fields/useFields';

export function useSlotOptions(): Option<Slot>[] {
  return useSlots().map((slot) => ({ value: slot, label: slot }));
}

export function useSegmentOptions(): Option<SegmentKind>[] {
  const term = useTranslator(clinicalMessages);
  return SEGMENT_KINDS.map((value) => ({ value, label: term(`segment.${value}`).toLowerCase() }));
}

export function useActionOptions<Code extends CountedEvent>(
  codes: readonly Code[],
): Option<Code>[] {
  const nameOf: (code: CountedEvent) => string = useTranslator(actionMessages);
  return codes.map((value) => ({ value, label: nameOf(value) }));
}

export function ChannelPicker(slot: BoundField<Slot>): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const options = useSlotOptions();
  return <Select variant="inline" label={t('channel')} options={options} {...slot} />;
}

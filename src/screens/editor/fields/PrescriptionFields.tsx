import { useMemo, type ReactElement } from 'react';

import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Select } from '@/components/form/Select';
import type { Drug } from '@/services/clinical/drugSchema';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { scenarioFieldMessages } from '@/services/i18n/messages/scenarioFields';
import { SEGMENT_KINDS, type Slot } from '@/services/pump/slots';
import {
  isContinuous,
  orderUnits,
  withUnit,
  type PrescriptionDraft,
} from '@/services/scenario/authoring/orderDraft';
import { entriesLabelled } from '@/services/scenario/scenarioDrugs';

import type { Part } from './part';
import { SlotChips } from './SlotChips';
import { useFields } from './useFields';

interface PrescriptionFieldsProps extends Part<PrescriptionDraft> {
  drugs: readonly Drug[];
  slots: readonly Slot[];
}

/** The figures of an order whose drug has been chosen. */
export function PrescriptionFields(props: PrescriptionFieldsProps): ReactElement {
  const { drugs, slots, value, onChange } = props;
  const t = useTranslator(scenarioFieldMessages);
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  const { field, typed } = useFields(props);
  const unitOptions = useMemo(() => {
    const units = new Set([...orderUnits(entriesLabelled(drugs, value.drugName)), value.unit]);
    return [...units].map((unit) => ({
      value: unit,
      label: isContinuous(unit) ? format.unit(unit) : t('overTime', { unit: format.unit(unit) }),
    }));
  }, [drugs, format, t, value.drugName, value.unit]);

  return (
    <FieldRow>
      <NumberField label={term('field.dose')} {...typed('dose')} />
      <Select
        label={t('unit')}
        options={unitOptions}
        {...field('unit')}
        onChange={(unit) => onChange(withUnit(value, unit))}
      />
      {value.kind === 'timed' && <MinutesField {...props} value={value} />}
      <Select
        label={t('givenAs')}
        options={SEGMENT_KINDS.map((kind) => ({ value: kind, label: term(`segment.${kind}`) }))}
        {...field('segment')}
      />
      <SlotChips label={t('channels')} offered={slots} {...field('slots')} />
    </FieldRow>
  );
}

function MinutesField(timed: Part<Extract<PrescriptionDraft, { kind: 'timed' }>>): ReactElement {
  const t = useTranslator(scenarioFieldMessages);
  const { typed } = useFields(timed);
  return <NumberField label={t('over')} unit="min" {...typed('minutes')} />;
}

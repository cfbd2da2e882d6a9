import type { ReactElement } from 'react';

import { BilingualField } from '@/components/form/BilingualField';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { WEIGHT_UNITS } from '@/services/clinical/weight';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import type { Patient } from '@/services/pump/orderSchema';
import { NO_TEXT } from '@/utils/bilingual';
import { joinFacts } from '@/utils/joinFacts';
import type { Unfinished } from '@/utils/unfinished';

import { AddButton } from '../AddButton';
import { Disclosure } from '../Disclosure';
import { useStartPart } from '../editorContext';
import { partOf, type Part } from '../fields/part';
import { useField, useFields } from '../fields/useFields';
import { Group } from '../Group';

const NEW_PATIENT: Unfinished<Patient> = {
  name: { en: editorStartMessages.en.usualName, es: editorStartMessages.es.usualName },
  details: NO_TEXT,
  weightKg: null,
  weightUnit: 'kg',
};

function PatientFields(patient: Part<Unfinished<Patient>>): ReactElement {
  const t = useTranslator(editorStartMessages);
  const { field, typed } = useFields(patient);
  return (
    <>
      <FieldRow minWidth={240}>
        <BilingualField label={t('patientName')} {...field('name')} />
        <BilingualField label={t('ageAndSex')} optional {...field('details')} />
      </FieldRow>
      <FieldRow minWidth={240}>
        <NumberField label={t('trueWeight')} unit="kg" {...typed('weightKg')} />
        <SegmentedControl
          label={t('wristbandUnit')}
          options={WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }))}
          {...partOf(patient, 'weightUnit')}
        />
      </FieldRow>
    </>
  );
}

export function PatientPanel(): ReactElement {
  const t = useTranslator(editorStartMessages);
  const format = useFormat();
  const part = useStartPart('patient');
  const handover = useStartPart('handover');
  const handoverField = useField(handover);
  const patient = part.value;
  const weight = typeof patient?.weightKg === 'number' && format.quantity(patient.weightKg, 'kg');
  const wristband = patient && [format.text(patient.name), format.text(patient.details), weight];

  return (
    <Disclosure
      title={t('patientAndHandover')}
      summary={wristband ? joinFacts(wristband) : t('patientHint')}
      faults={[...part.faults, ...handover.faults]}
    >
      {patient ? (
        <Group title={t('patient')} onRemove={() => part.onChange(null)}>
          <PatientFields {...part} value={patient} />
        </Group>
      ) : (
        <AddButton label={t('addPatient')} onPress={() => part.onChange(NEW_PATIENT)} />
      )}
      <BilingualField
        label={t('handover')}
        hint={t('handoverHint')}
        optional
        multiline
        {...handoverField}
      />
    </Disclosure>
  );
}

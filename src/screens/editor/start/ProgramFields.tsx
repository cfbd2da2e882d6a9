import type { ReactElement } from 'react';

import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Select } from '@/components/form/Select';
import type { Drug } from '@/services/clinical/drugSchema';
import { isWeightBased } from '@/services/clinical/units';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { doseUnitOf, isDosed, shownDose, shownRate } from '@/services/pump/program';
import type { ModuleType } from '@/services/pump/slots';
import {
  typedSetting,
  withProgramDrug,
  type ProgramDraft,
} from '@/services/scenario/authoring/moduleDraft';
import { scenarioDrug } from '@/services/scenario/staging';
import type { TypedNumber } from '@/utils/unfinished';

import { useDraft } from '../editorContext';
import { DrugSelect } from '../fields/DrugSelect';
import type { Part } from '../fields/part';
import { useFields } from '../fields/useFields';
import { useSyringeOptions } from '../fields/useSyringeOptions';

interface ProgramFieldsProps extends Part<ProgramDraft> {
  drugs: Drug[];
  moduleType: ModuleType;
}

interface FigureFieldProps extends Part<ProgramDraft> {
  figure: 'doseValue' | 'rateMlH';
  label: string;
  unit: string;
  computed: number | null;
}

/** As on the pump, typing the dose or the rate clears the other, which is then worked out. */
function FigureField({
  figure,
  label,
  unit,
  computed,
  ...program
}: FigureFieldProps): ReactElement {
  const t = useTranslator(editorStartMessages);
  const format = useFormat();
  const { field } = useFields(program);
  const isComputed = program.value[figure] === null && computed !== null;
  const type = (typed: TypedNumber): void =>
    program.onChange({ ...program.value, doseValue: null, rateMlH: null, [figure]: typed });
  return (
    <NumberField
      label={label}
      unit={format.unit(unit)}
      placeholder={isComputed ? format.plainNumber(computed) : undefined}
      hint={isComputed ? t('worksOutAt', { value: format.quantity(computed, unit) }) : undefined}
      {...field(figure)}
      onChange={type}
      onUnreadable={type}
    />
  );
}

/** An infusion that is already running when the scenario starts. */
export function ProgramFields({ drugs, moduleType, ...program }: ProgramFieldsProps): ReactElement {
  const t = useTranslator(editorStartMessages);
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  const { field, typed } = useFields(program);
  const syringes = useSyringeOptions();
  const patientKg = useDraft(({ initialState }) => initialState.patient?.weightKg ?? null);
  const { value } = program;
  const drug = scenarioDrug({ drugs }, value.drugId);
  const setting = typedSetting(value, drug, patientKg);

  return (
    <>
      <FieldRow minWidth={240}>
        <DrugSelect
          label={t('entry')}
          drugs={drugs}
          noneLabel={term('basicInfusion')}
          {...field('drugId')}
          onChange={(drugId) => program.onChange(withProgramDrug(value, drugId))}
        />
        {moduleType === 'syringe' && (
          <Select
            label={t('confirmedSize')}
            options={[{ value: null, label: t('trueSize') }, ...syringes]}
            {...field('syringeSizeMl')}
          />
        )}
      </FieldRow>
      <FieldRow minWidth={180}>
        {(isWeightBased(doseUnitOf(drug)) || value.weightKg !== null) && (
          <NumberField
            label={t('programmedWeight')}
            unit="kg"
            placeholder={typeof patientKg === 'number' ? format.plainNumber(patientKg) : undefined}
            hint={patientKg === null ? undefined : t('programmedWeightHint')}
            {...typed('weightKg')}
          />
        )}
        {(isDosed(drug) || value.doseValue !== null) && (
          <FigureField
            {...program}
            figure="doseValue"
            label={term('field.dose')}
            unit={drug ? doseUnitOf(drug) : ''}
            computed={setting && shownDose(setting)}
          />
        )}
        <FigureField
          {...program}
          figure="rateMlH"
          label={term('field.rate')}
          unit="mL/h"
          computed={drug && setting && shownRate(setting)}
        />
        <NumberField label={term('field.vtbi')} unit="mL" {...typed('vtbiMl')} />
        <NumberField label={t('alreadyInfused')} unit="mL" {...typed('infusedMl')} />
      </FieldRow>
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { Drug } from '@/services/clinical/drugSchema';
import { RATE_RANGE_ML_H } from '@/services/clinical/ranges';
import { DOSE_UNITS, isWeightBased, type DoseUnit } from '@/services/clinical/units';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { libraryFormMessages } from '@/services/i18n/messages/libraryForm';
import { rateAtLimit, type Sample } from '@/services/library/limitFigures';

import { FormSelect } from './formFields';
import { LimitFields, type LimitFigure } from './LimitFields';
import { unitOptions } from './unitOptions';

interface DoseSectionProps {
  drug: Drug;
  sample: Sample;
  maxRateMlH: number;
  sampleWeightField: ReactElement;
}

export function DoseSection({
  drug,
  sample,
  maxRateMlH,
  sampleWeightField,
}: DoseSectionProps): ReactElement {
  const t = useTranslator(libraryFormMessages);
  const format = useFormat();
  const { setValue } = useFormContext<Drug>();
  const [continuousUnit, setContinuousUnit] = useState<DoseUnit>('mL/h');
  const { doseUnit } = drug;
  const isIntermittent = doseUnit === 'minutes';

  const setIntermittent = (intermittent: boolean): void => {
    if (intermittent === isIntermittent) return;
    if (!isIntermittent) setContinuousUnit(doseUnit);
    setValue('doseUnit', intermittent ? 'minutes' : continuousUnit, { shouldDirty: true });
  };

  const figureAt = (limit: number | null): LimitFigure | null => {
    const rateMlH = rateAtLimit(limit, doseUnit, sample);
    if (rateMlH === null) return null;
    const rate = format.quantity(rateMlH, 'mL/h');
    const { min } = RATE_RANGE_ML_H;
    if (rateMlH > maxRateMlH)
      return { text: t('tooFast', { rate, max: maxRateMlH }), outOfReach: true };
    if (rateMlH < min) return { text: t('tooSlow', { rate, min }), outOfReach: true };
    return doseUnit === 'mL/h' ? null : { text: rate, outOfReach: false };
  };

  return (
    <Section title={t('limits')} description={t('limitsHelp')}>
      <Card>
        <SegmentedControl
          label={t('delivery')}
          hint={isIntermittent ? t('intermittentHint') : undefined}
          options={[
            { value: false, label: t('continuous') },
            { value: true, label: t('intermittent') },
          ]}
          value={isIntermittent}
          onChange={setIntermittent}
        />
        {!isIntermittent && (
          <FieldRow>
            <FormSelect
              name="doseUnit"
              label={t('doseUnit')}
              options={unitOptions(DOSE_UNITS, doseUnit, drug, format)}
            />
            {isWeightBased(doseUnit) && sampleWeightField}
          </FieldRow>
        )}
        <LimitFields of="dose" limits={drug} unit={format.unit(doseUnit)} figureAt={figureAt} />
      </Card>
    </Section>
  );
}

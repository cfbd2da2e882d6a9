import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { Switch } from '@/components/form/Switch';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { BolusRule, Drug } from '@/services/clinical/drugSchema';
import { DURATION_RANGE_MIN } from '@/services/clinical/ranges';
import { AMOUNT_UNITS, amountUnitOf, BOLUS_UNITS, isWeightBased } from '@/services/clinical/units';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { libraryFormMessages } from '@/services/i18n/messages/libraryForm';
import { blankBolus } from '@/services/library/entries';
import { bolusAtLimit, type Sample } from '@/services/library/limitFigures';

import { FormNumber, FormSelect } from './formFields';
import { LimitFields, type LimitFigure } from './LimitFields';
import { unitOptions } from './unitOptions';

interface BolusSectionProps {
  drug: Drug;
  sample: Sample;
  sampleWeightField: ReactElement;
}

export function BolusSection(props: BolusSectionProps): ReactElement | null {
  const t = useTranslator(libraryFormMessages);
  const { setValue } = useFormContext<Drug>();
  const [turnedOff, setTurnedOff] = useState<BolusRule | null>(null);
  const { drug } = props;
  const { bolus } = drug;
  if (drug.doseUnit === 'minutes' && !bolus) return null;

  // Turning the bolus off and on again brings its limits back.
  const allow = (allowed: boolean): void => {
    setTurnedOff(bolus && { ...bolus });
    setValue('bolus', allowed ? (turnedOff ?? blankBolus(drug)) : null, { shouldDirty: true });
  };

  return (
    <Section title={t('bolus')}>
      <Card>
        <Switch label={t('allowBolus')} value={bolus !== null} onChange={allow} />
        {bolus && <BolusFields {...props} bolus={bolus} />}
      </Card>
    </Section>
  );
}

function BolusFields({
  drug,
  bolus,
  sample,
  sampleWeightField,
}: BolusSectionProps & { bolus: BolusRule }): ReactElement {
  const t = useTranslator(libraryFormMessages);
  const format = useFormat();
  const { setValue } = useFormContext<Drug>();

  const setCapped = (capped: boolean): void => {
    const cap = capped ? { amount: NaN, unit: amountUnitOf(bolus.unit) } : null;
    setValue('bolus.cap', cap, { shouldDirty: true });
  };

  const figureAt = (limit: number | null): LimitFigure | null => {
    const figure = bolusAtLimit(limit, bolus, sample);
    if (!figure) return null;
    const volume = format.quantity(figure.volumeMl, 'mL');
    return {
      text: figure.aboveCap ? t('aboveCap', { volume }) : volume,
      outOfReach: figure.aboveCap,
    };
  };

  return (
    <>
      <FieldRow>
        <FormSelect
          name="bolus.unit"
          label={t('bolusUnit')}
          options={unitOptions(BOLUS_UNITS, bolus.unit, drug, format)}
        />
        {isWeightBased(bolus.unit) && !isWeightBased(drug.doseUnit) && sampleWeightField}
      </FieldRow>
      <LimitFields of="bolus" limits={bolus} unit={format.unit(bolus.unit)} figureAt={figureAt} />
      <FormNumber
        name="bolus.shortestMin"
        label={t('shortest')}
        unit="min"
        optional
        range={DURATION_RANGE_MIN}
      />
      <Switch
        label={t('capped')}
        hint={t('capHint')}
        value={bolus.cap !== null}
        onChange={setCapped}
      />
      {bolus.cap && (
        <FieldRow>
          <FormNumber name="bolus.cap.amount" label={t('cap')} />
          <FormSelect
            name="bolus.cap.unit"
            label={t('capUnit')}
            options={unitOptions(AMOUNT_UNITS, bolus.cap.unit, drug, format)}
          />
        </FieldRow>
      )}
    </>
  );
}

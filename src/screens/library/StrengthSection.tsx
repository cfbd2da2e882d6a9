import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Drug } from '@/services/clinical/drugSchema';
import { VTBI_RANGE_ML } from '@/services/clinical/ranges';
import { DRUG_UNITS } from '@/services/clinical/units';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { libraryFormMessages } from '@/services/i18n/messages/libraryForm';
import { concentrationsOf } from '@/services/library/limitFigures';

import { FormNumber, FormSelect } from './formFields';

export function StrengthSection({ drug }: { drug: Drug }): ReactElement {
  const t = useTranslator(libraryFormMessages);
  const format = useFormat();
  const { setValue } = useFormContext<Drug>();
  const isPlainFluid = drug.concentrationUnit === null;
  const units = [
    ...DRUG_UNITS.map((unit) => ({ value: unit, label: format.unit(unit) })),
    { value: null, label: t('plainFluid'), description: t('plainFluidHelp') },
  ];
  const perMl = concentrationsOf(drug, drug.doseUnit)
    .map((each) => `${each.exact ? '=' : '≈'} ${format.quantity(each.perMl, `${each.unit}/mL`)}`)
    .join(' ');

  const onUnitChosen = (unit: string | null): void => {
    if (unit !== null) return;
    setValue('concentrationAmount', null, { shouldDirty: true });
    if (drug.doseUnit !== 'minutes' && !drug.doseUnit.startsWith('mL')) {
      setValue('doseUnit', 'mL/h', { shouldDirty: true });
    }
  };

  return (
    <Section title={t('concentration')}>
      <Card>
        <FieldRow minWidth={120}>
          <FormNumber name="concentrationAmount" label={t('amount')} disabled={isPlainFluid} />
          <FormSelect
            name="concentrationUnit"
            label={t('amountUnit')}
            options={units}
            onChosen={onUnitChosen}
          />
          <FormNumber name="diluentMl" label={t('volume')} unit="mL" range={VTBI_RANGE_ML} />
        </FieldRow>
        {!isPlainFluid && (
          <Text variant={perMl ? 'strong' : 'caption'} tone={perMl ? 'info' : 'quiet'}>
            {perMl || t('concentrationPending')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BilingualField } from '@/components/form/BilingualField';
import { Checkbox } from '@/components/form/Checkbox';
import { Select } from '@/components/form/Select';
import { space } from '@/components/theme';
import type { Drug } from '@/services/clinical/drugSchema';
import { labelOf } from '@/services/clinical/label';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { scenarioFieldMessages } from '@/services/i18n/messages/scenarioFields';
import type { Slot } from '@/services/pump/slots';
import { prescribe, type OrderDraft } from '@/services/scenario/authoring/orderDraft';

import { alphabetically } from './alphabetically';
import { partOf, type Part } from './part';
import { PrescriptionFields } from './PrescriptionFields';
import { useFaultAt, useFields } from './useFields';

interface OrderFieldsProps extends Part<OrderDraft> {
  drugs: readonly Drug[];
  /** The channels that have a module. */
  slots: readonly Slot[];
  /** The channel to suggest for a drug, such as the one on which it hangs. */
  slotFor?: (drug: Drug) => Slot | undefined;
}

/** An order names a drug as its label does, whatever the strength. */
function OrderedDrugSelect(props: OrderFieldsProps): ReactElement {
  const { drugs, slots, slotFor, value, onChange, faults } = props;
  const t = useTranslator(scenarioFieldMessages);
  const format = useFormat();
  const faultAt = useFaultAt(faults);
  const chosen = value.prescription && format.text(value.prescription.drugName);
  const names = useMemo(
    () => drugs.map((drug) => format.text(labelOf(drug).name)),
    [drugs, format],
  );
  const options = useMemo(() => {
    const sorted = [...new Set(names)].sort(alphabetically);
    return [null, ...sorted].map((name) => ({ value: name, label: name ?? t('wordsOnly') }));
  }, [names, t]);

  const choose = (name: string | null): void => {
    if (name === chosen) return;
    const drug = name === null ? undefined : drugs[names.indexOf(name)];
    if (!drug) return onChange({ ...value, prescription: null, figuresHidden: false });
    const slot = slots.length === 1 ? slots[0] : slotFor?.(drug);
    onChange({ ...value, prescription: prescribe(drug, slot ? [slot] : []) });
  };

  return (
    <Select
      label={t('drug')}
      options={options}
      value={chosen}
      placeholder={chosen ?? undefined}
      onChange={choose}
      {...faultAt('prescription', 'drugName')}
    />
  );
}

/** One order: a prescription, an instruction in words, or both. */
export function OrderFields(props: OrderFieldsProps): ReactElement {
  const { prescription } = props.value;
  const t = useTranslator(scenarioFieldMessages);
  const { field } = useFields(props);
  return (
    <View style={styles.fields}>
      <OrderedDrugSelect {...props} />
      {prescription && (
        <PrescriptionFields
          {...partOf(props, 'prescription')}
          value={prescription}
          drugs={props.drugs}
          slots={props.slots}
        />
      )}
      <BilingualField
        label={t('instruction')}
        optional={prescription !== null}
        {...field('text')}
      />
      {prescription && (
        <Checkbox
          label={t('figuresHidden')}
          hint={t('figuresHiddenHint')}
          {...partOf(props, 'figuresHidden')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
});

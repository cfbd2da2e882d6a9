import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Select } from '@/components/form/Select';
import { space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { editorCheckMessages } from '@/services/i18n/messages/editorChecks';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { doseUnitOf } from '@/services/pump/program';
import { hasFurtherConditions, type CheckDraft } from '@/services/scenario/authoring/checkDraft';
import { scenarioDrug } from '@/services/scenario/staging';

import { useDisclosed } from '../Disclosure';
import { useEditor } from '../editorContext';
import { DrugSelect } from '../fields/DrugSelect';
import { partOf, type Part } from '../fields/part';
import { useFields } from '../fields/useFields';
import { useSyringeOptions } from '../fields/useSyringeOptions';
import { DeadlinePicker, OpeningPicker } from './MomentPicker';
import { ChannelPicker, useSegmentOptions } from './pickers';
import { Sentence } from './Sentence';

function FurtherConditions(check: Part<CheckDraft<'set'>>): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const start = useTranslator(editorStartMessages);
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  const { drugs } = useEditor();
  const { field, typed } = useFields(check);
  const syringes = useSyringeOptions();
  const drug = scenarioDrug({ drugs }, check.value.drugId);
  const any = t('any');

  return (
    <View style={styles.conditions}>
      <FieldRow minWidth={240}>
        <DrugSelect label={start('entry')} drugs={drugs} noneLabel={any} {...field('drugId')} />
        <Select
          label={start('confirmedSize')}
          options={[{ value: null, label: any }, ...syringes]}
          {...field('syringeSizeMl')}
        />
      </FieldRow>
      <FieldRow minWidth={160}>
        <NumberField
          label={term('field.dose')}
          unit={drug ? format.unit(doseUnitOf(drug)) : undefined}
          hint={drug ? undefined : t('doseHint')}
          placeholder={any}
          {...typed('doseValue')}
        />
        <NumberField
          label={term('field.weight')}
          unit="kg"
          placeholder={any}
          {...typed('weightKg')}
        />
        <NumberField label={t('leastVtbi')} unit="mL" placeholder={any} {...typed('vtbiMinMl')} />
        <NumberField label={t('mostVtbi')} unit="mL" placeholder={any} {...typed('vtbiMaxMl')} />
      </FieldRow>
      <Field label={t('notBefore')}>
        <Row>
          <OpeningPicker label={t('notBefore')} {...partOf(check, 'from')} />
        </Row>
      </Field>
    </View>
  );
}

export function SetCheck(check: Part<CheckDraft<'set'>>): ReactElement {
  const t = useTranslator(editorCheckMessages);
  const term = useTranslator(clinicalMessages);
  const { field, typed } = useFields(check);
  const segments = useSegmentOptions();
  const [showsAll, showAll] = useDisclosed(hasFurtherConditions(check.value));
  const pickers = {
    slot: <ChannelPicker {...field('slot')} />,
    segment: (
      <Select variant="inline" label={t('segment')} options={segments} {...field('segment')} />
    ),
    rate: (
      <NumberField
        variant="inline"
        label={term('field.rate')}
        unit="mL/h"
        placeholder={t('anyRate')}
        {...typed('rateMlH')}
      />
    ),
    by: <DeadlinePicker {...partOf(check, 'by')} />,
  };

  return (
    <>
      <Sentence message="sentence.set" pickers={pickers} />
      {showsAll ? (
        <FurtherConditions {...check} />
      ) : (
        <Button variant="quiet" label={t('moreConditions')} onPress={() => showAll(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  conditions: { width: '100%', gap: space.md, paddingTop: space.xs },
});

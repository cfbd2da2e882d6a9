import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BilingualField } from '@/components/form/BilingualField';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Select } from '@/components/form/Select';
import { space } from '@/components/theme';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { editorStepMessages } from '@/services/i18n/messages/editorSteps';
import { OCCLUSION_SITES } from '@/services/pump/commands';
import { canOccludeAt } from '@/services/pump/faults';
import type { StepDraft } from '@/services/scenario/authoring/stepDraft';

import { useDraft, useEditor } from '../editorContext';
import { ContainerFields } from '../fields/ContainerFields';
import { partOf, type Part } from '../fields/part';
import { useFields } from '../fields/useFields';
import { Group } from '../Group';
import { OrderList } from '../OrderList';

export function StepDetails(step: Part<StepDraft>): ReactElement {
  const t = useTranslator(editorStepMessages);
  const start = useTranslator(editorStartMessages);
  const term = useTranslator(clinicalMessages);
  const { drugs } = useEditor();
  const { field, typed } = useFields(step);
  const { event, moduleSlot, container } = step.value;
  const moduleType = useDraft(
    ({ initialState }) => initialState.modules.find(({ slot }) => slot === moduleSlot)?.type,
  );
  const sites = OCCLUSION_SITES.filter((site) => canOccludeAt(event, site)).map((site) => ({
    value: site,
    label: term(`fault.${site}`),
  }));

  return (
    <View style={styles.details}>
      {container && (
        <Group title={start('hanging')}>
          <ContainerFields
            {...partOf(step, 'container')}
            value={container}
            drugs={drugs}
            moduleType={moduleType ?? null}
          />
        </Group>
      )}
      <FieldRow minWidth={250}>
        <BilingualField label={t('spokenCue')} optional {...field('cue')} />
        <BilingualField label={t('learnerCue')} optional {...field('learnerCue')} />
        {sites.length > 0 && (
          <Select
            label={t('place')}
            options={[{ value: null, label: t('nowhere') }, ...sites]}
            {...field('site')}
          />
        )}
        <NumberField
          label={start('batteryLevel')}
          unit="%"
          placeholder={t('unchanged')}
          {...typed('batteryPct')}
        />
      </FieldRow>
      <OrderList {...partOf(step, 'orders')} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.md, paddingTop: space.md, paddingBottom: space.xs },
});

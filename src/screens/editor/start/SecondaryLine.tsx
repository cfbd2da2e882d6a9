import { useMemo, type ReactElement } from 'react';

import { Checkbox } from '@/components/form/Checkbox';
import { FieldRow } from '@/components/form/FieldRow';
import { useTranslator } from '@/services/i18n/hooks';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { isOffered } from '@/services/pump/openDraft';
import { newProgramDraft, type SecondaryDraft } from '@/services/scenario/authoring/moduleDraft';

import { AddButton } from '../AddButton';
import { useEditor } from '../editorContext';
import { FaultText } from '../FaultText';
import { ContainerFields } from '../fields/ContainerFields';
import { partOf, type Part } from '../fields/part';
import { Group } from '../Group';
import { ProgramFields } from './ProgramFields';

export function SecondaryLine(secondary: Part<SecondaryDraft>): ReactElement {
  const t = useTranslator(editorStartMessages);
  const { drugs } = useEditor();
  const hanging = partOf(secondary, 'hanging');
  const program = partOf(secondary, 'programmed');
  const intermittent = useMemo(() => drugs.filter((drug) => isOffered(drug, 'secondary')), [drugs]);

  return (
    <>
      <FaultText faults={secondary.faults} />
      <ContainerFields
        {...hanging}
        drugs={drugs}
        moduleType="pump"
        volumeHint={program.value ? t('volumeLeftHint') : undefined}
      />
      <FieldRow minWidth={190}>
        <Checkbox label={t('clampOpen')} {...partOf(secondary, 'clampOpen')} />
        <Checkbox label={t('raised')} {...partOf(secondary, 'raised')} />
      </FieldRow>
      {program.value ? (
        <Group title={t('secondaryProgram')} onRemove={() => program.onChange(null)}>
          <FaultText faults={program.faults} />
          <ProgramFields
            {...program}
            value={program.value}
            drugs={intermittent}
            moduleType="pump"
          />
        </Group>
      ) : (
        <AddButton
          label={t('addSecondaryProgram')}
          onPress={() => program.onChange(newProgramDraft('pump', hanging.value))}
        />
      )}
    </>
  );
}

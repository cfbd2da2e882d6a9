import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { newContainerDraft } from '@/services/scenario/authoring/containerDraft';
import {
  isMislabelled,
  newProgramDraft,
  type ModuleDraft,
} from '@/services/scenario/authoring/moduleDraft';

import { AddButton } from '../AddButton';
import { useEditor } from '../editorContext';
import { ContainerFields } from '../fields/ContainerFields';
import { partOf, type Part } from '../fields/part';
import { Group } from '../Group';
import { ProgramFields } from './ProgramFields';

interface PrimaryLineProps extends Part<ModuleDraft> {
  /** Further buttons, for the row of things that can be added. */
  children: ReactNode;
}

/** What hangs on a module and what is programmed on it. They may differ on purpose. */
export function PrimaryLine({ children, ...module }: PrimaryLineProps): ReactElement {
  const t = useTranslator(editorStartMessages);
  const { drugs } = useEditor();
  const { type } = module.value;
  const hanging = partOf(module, 'hanging');
  const program = partOf(module, 'programmed');
  const hang = (): void => hanging.onChange(newContainerDraft(type, program.value?.drugId));
  const run = (): void => program.onChange(newProgramDraft(type, hanging.value));

  return (
    <>
      {hanging.value && (
        <Group title={t('hanging')} onRemove={() => hanging.onChange(null)}>
          <ContainerFields
            {...hanging}
            value={hanging.value}
            drugs={drugs}
            moduleType={type}
            volumeHint={program.value ? t('volumeLeftHint') : undefined}
          />
        </Group>
      )}
      {program.value && (
        <Group title={t('program')} onRemove={() => program.onChange(null)}>
          <ProgramFields {...program} value={program.value} drugs={drugs} moduleType={type} />
        </Group>
      )}
      {isMislabelled(module.value, drugs) && <Banner tone="caution" message={t('differs')} />}
      {(!hanging.value || !program.value || children) && (
        <Row>
          {!hanging.value && <AddButton label={t(`addHanging.${type}`)} onPress={hang} />}
          {!program.value && <AddButton label={t('addProgram')} onPress={run} />}
          {children}
        </Row>
      )}
      {!hanging.value && (
        <Text variant="caption" tone="quiet">
          {t(program.value ? 'followsProgram' : 'startsIdle')}
        </Text>
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import { containerInWords } from '@/services/i18n/clinicalWords';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { newContainerDraft } from '@/services/scenario/authoring/containerDraft';
import { scenarioDrug } from '@/services/scenario/staging';

import { AddButton } from '../AddButton';
import { Disclosure } from '../Disclosure';
import { useEditor, useStartPart } from '../editorContext';
import { FaultText } from '../FaultText';
import { ContainerFields } from '../fields/ContainerFields';
import { itemsOf } from '../fields/part';
import { Group } from '../Group';

export function SparesPanel(): ReactElement {
  const t = useTranslator(editorStartMessages);
  const locale = useLocale();
  const { drugs } = useEditor();
  const spares = useStartPart('spares');
  const labels = spares.value.map(({ drugId, syringeSizeMl }) =>
    containerInWords({ label: scenarioDrug({ drugs }, drugId), syringeSizeMl }, locale),
  );

  return (
    <Disclosure
      title={t('spares')}
      summary={labels.join(' · ') || t('sparesHint')}
      faults={spares.faults}
    >
      {itemsOf(spares).map(({ onRemove, ...spare }, index) => (
        <Group key={index} title={t('spare', { position: index + 1 })} onRemove={onRemove}>
          <ContainerFields {...spare} drugs={drugs} moduleType={null} />
        </Group>
      ))}
      <FaultText faults={spares.faults} />
      <AddButton
        label={t('addSpare')}
        count={spares.value.length}
        onPress={() => spares.onChange([...spares.value, newContainerDraft('pump')])}
      />
    </Disclosure>
  );
}

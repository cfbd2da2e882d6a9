import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { ContainerFields } from '@/screens/editor/fields/ContainerFields';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { panelMessages } from '@/services/i18n/messages/panel';
import { HOOKS, type Hook, type Slot } from '@/services/pump/slots';
import { usePump, usePumpDrugs } from '@/services/runtime/hooks';
import { newContainerDraft, readContainer } from '@/services/scenario/authoring/containerDraft';

import { CommandSheet } from './CommandSheet';

export function HangSheet({ slot, onClose }: { slot: Slot; onClose: () => void }): ReactElement {
  const t = useTranslator(panelMessages);
  const term = useTranslator(clinicalMessages);
  const drugs = usePumpDrugs() ?? [];
  const moduleType = usePump((pump) => pump.modules[slot].type);
  const [hook, setHook] = useState<Hook>('primary');
  const [draft, setDraft] = useState(() => newContainerDraft(moduleType));
  const { container, faults } = readContainer(draft, drugs);

  return (
    <CommandSheet
      title={t('hangTitle', { slot })}
      submitLabel={t('hang')}
      confirmation={t('hung', { slot })}
      command={container && { type: 'hang', slot, hook, container }}
      isChanged={draft.drugId !== null || draft.volumeMl !== null}
      onClose={onClose}
    >
      {(wasTried) => (
        <>
          <Text tone="quiet">{t('hangHint')}</Text>
          {moduleType === 'pump' && (
            <SegmentedControl
              label={t('hook')}
              options={HOOKS.map((value) => ({ value, label: term(`segment.${value}`) }))}
              value={hook}
              onChange={setHook}
            />
          )}
          <ContainerFields
            value={draft}
            onChange={setDraft}
            faults={wasTried ? faults : []}
            drugs={drugs}
            moduleType={moduleType}
          />
        </>
      )}
    </CommandSheet>
  );
}

import { useState, type ReactElement } from 'react';

import { OrderFields } from '@/screens/editor/fields/OrderFields';
import type { Drug } from '@/services/clinical/drugSchema';
import { isSameDrug, labelOf } from '@/services/clinical/label';
import { useTranslator } from '@/services/i18n/hooks';
import { panelMessages } from '@/services/i18n/messages/panel';
import type { Module } from '@/services/pump/module';
import { attachedModules } from '@/services/pump/pumpState';
import { usePumpDrugs, useRuntime } from '@/services/runtime/hooks';
import { newOrder, readOrder } from '@/services/scenario/authoring/orderDraft';
import { hasText } from '@/utils/bilingual';

import { CommandSheet } from './CommandSheet';

function hangsOn({ line }: Module, drug: Drug): boolean {
  const label = line.primary?.label;
  return label ? isSameDrug(label.name, labelOf(drug).name) : false;
}

export function OrderSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslator(panelMessages);
  const { session, services } = useRuntime();
  const drugs = usePumpDrugs() ?? [];
  // Read once, so that the form does not render again at every tick.
  const [pump] = useState(() => session.store.getState().state.pump);
  const [draft, setDraft] = useState(() => newOrder(services.secrets.randomId()));
  const modules = attachedModules(pump);
  // With no wristband, a weight-based order goes by the weight that the learner types.
  const { order, faults } = readOrder(draft, { drugs, modules, hasPatient: true });

  return (
    <CommandSheet
      title={t('newOrder')}
      submitLabel={t('giveOrder')}
      confirmation={t('orderGiven')}
      command={order && { type: 'giveOrder', order }}
      isChanged={draft.prescription !== null || hasText(draft.text)}
      onClose={onClose}
    >
      {(wasTried) => (
        <OrderFields
          value={draft}
          onChange={setDraft}
          faults={wasTried ? faults : []}
          drugs={drugs}
          slots={modules.map(({ slot }) => slot)}
          slotFor={(drug) => modules.find((module) => hangsOn(module, drug))?.slot}
        />
      )}
    </CommandSheet>
  );
}

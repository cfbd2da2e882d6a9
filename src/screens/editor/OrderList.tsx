import type { ReactElement } from 'react';

import type { Drug } from '@/services/clinical/drugSchema';
import { labelOf } from '@/services/clinical/label';
import { useTranslator } from '@/services/i18n/hooks';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import type { Slot } from '@/services/pump/slots';
import { newOrder, type OrderDraft } from '@/services/scenario/authoring/orderDraft';
import { drugUsersOn, entriesLabelled } from '@/services/scenario/scenarioDrugs';

import { AddButton } from './AddButton';
import { useEditor, useSlots } from './editorContext';
import { FaultText } from './FaultText';
import { OrderFields } from './fields/OrderFields';
import { itemsOf, type Part } from './fields/part';
import { Group } from './Group';

/** The orders that stand at the start, or that one step gives. */
export function OrderList(orders: Part<OrderDraft[]>): ReactElement {
  const t = useTranslator(editorStartMessages);
  const { store, drugs, newId } = useEditor();
  const slots = useSlots();

  function slotCarrying(drug: Drug): Slot | undefined {
    const ids = new Set<string | null>(
      entriesLabelled(drugs, labelOf(drug).name).map(({ id }) => id),
    );
    const { modules } = store.getState().draft.initialState;
    return modules.find((module) => drugUsersOn(module).some(({ drugId }) => ids.has(drugId)))
      ?.slot;
  }

  return (
    <>
      {itemsOf(orders).map(({ onRemove, ...order }, index) => (
        <Group key={order.value.id} title={t('order', { position: index + 1 })} onRemove={onRemove}>
          <OrderFields {...order} drugs={drugs} slots={slots} slotFor={slotCarrying} />
        </Group>
      ))}
      <FaultText faults={orders.faults} />
      <AddButton
        label={t('addOrder')}
        count={orders.value.length}
        onPress={() => orders.onChange([...orders.value, newOrder(newId())])}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { orderInWords } from '@/services/i18n/clinicalWords';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { orderSchema } from '@/services/pump/orderSchema';
import { useRuntime } from '@/services/runtime/hooks';
import { withStartFromPump } from '@/services/scenario/authoring/fromPump';

import { Disclosure } from '../Disclosure';
import { editDraft, useEditor, useStartPart } from '../editorContext';
import { OrderList } from '../OrderList';
import { useUndoable } from '../undo';
import { ModuleList } from './ModuleList';
import { PatientPanel } from './PatientPanel';
import { PowerPanel } from './PowerPanel';
import { SparesPanel } from './SparesPanel';

function FromPumpButton(): ReactElement {
  const t = useTranslator(editorStartMessages);
  const { session } = useRuntime();
  const { store, library, newId } = useEditor();
  const undoably = useUndoable();

  function copyPump(): void {
    const { pump, run } = session.store.getState().state;
    const entries = [...(run?.scenario.drugs ?? []), ...library];
    editDraft(store, (draft) => withStartFromPump(draft, pump, entries, newId));
  }

  return <Button label={t('fromPump')} onPress={() => undoably(t('copiedFromPump'), copyPump)} />;
}

function OrdersPanel(): ReactElement {
  const t = useTranslator(editorStartMessages);
  const locale = useLocale();
  const orders = useStartPart('orders');
  const finished = orders.value.flatMap((order) => orderSchema.safeParse(order).data ?? []);
  const summary = finished.map((order) => orderInWords(order, locale)).join(' · ');
  return (
    <Disclosure title={t('orders')} summary={summary || t('ordersHint')} faults={orders.faults}>
      <OrderList {...orders} />
    </Disclosure>
  );
}

export function StartSection(): ReactElement {
  const t = useTranslator(editorStartMessages);
  return (
    <Section title={t('title')} description={t('hint')} action={<FromPumpButton />}>
      <PatientPanel />
      <ModuleList />
      <OrdersPanel />
      <SparesPanel />
      <PowerPanel />
    </Section>
  );
}

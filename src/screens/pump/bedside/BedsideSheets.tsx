import type { ReactElement } from 'react';

import { usePump } from '@/services/runtime/hooks';

import { useScreenState } from '../screenState';
import { useCommands } from '../useCommands';
import { ContainerSheet } from './ContainerSheet';
import { OrdersSheet, WristbandSheet } from './OrdersSheet';
import { SpareSheet } from './Spares';
import { TraceLineSheet } from './TraceLineSheet';

/** Whatever the learner has in hand, over the pump. */
export function BedsideSheets(): ReactElement | null {
  const { handle, read } = useCommands();
  const task = usePump((pump) => pump.bedside.task);
  const reading = useScreenState((screen) => screen.reading);
  const onClose = (): void => (task ? handle({ type: 'closeTask' }) : read(null));

  const inHand = task ?? reading;
  switch (inHand?.kind) {
    case 'traceLine':
      return <TraceLineSheet slot={inHand.slot} looked={inHand.looked} onClose={onClose} />;
    case 'chooseSpare':
      return <SpareSheet slot={inHand.slot} hook={inHand.hook} onClose={onClose} />;
    case 'container':
      return <ContainerSheet slot={inHand.slot} hook={inHand.hook} onClose={onClose} />;
    case 'orders':
      return <OrdersSheet onClose={onClose} />;
    case 'wristband':
      return <WristbandSheet onClose={onClose} />;
    default:
      return null;
  }
}

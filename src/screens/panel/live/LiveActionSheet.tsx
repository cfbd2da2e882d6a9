import type { ReactElement } from 'react';

import type { Slot } from '@/services/pump/slots';

import { CueSheet } from './CueSheet';
import { FaultSheet } from './FaultSheet';
import { HangSheet } from './HangSheet';
import { OrderSheet } from './OrderSheet';

/** What the instructor does live that takes more than one tap. */
export type LiveAction =
  { kind: 'order' } | { kind: 'cue' } | { kind: 'fault' | 'hang'; slot: Slot };

interface LiveActionSheetProps {
  action: LiveAction;
  onClose: () => void;
}

export function LiveActionSheet({ action, onClose }: LiveActionSheetProps): ReactElement {
  switch (action.kind) {
    case 'order':
      return <OrderSheet onClose={onClose} />;
    case 'cue':
      return <CueSheet onClose={onClose} />;
    case 'fault':
      return <FaultSheet slot={action.slot} onClose={onClose} />;
    case 'hang':
      return <HangSheet slot={action.slot} onClose={onClose} />;
  }
}

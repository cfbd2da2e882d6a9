import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { pumpMessages } from '@/services/i18n/messages/pump';
import { totalCounted } from '@/services/pump/pumpState';
import { SLOTS, type Slot } from '@/services/pump/slots';
import { shownMl } from '@/services/pump/volume';
import { usePump } from '@/services/runtime/hooks';

import { Figure, FigureRow, useRowSizes, type RowSizes } from './FigureRow';
import { PageTitle } from './PageTitle';

export function VolumesPage(): ReactElement {
  const t = useTranslator(pumpMessages);
  const term = useTranslator(clinicalMessages);
  // A module that has been taken off still counts in the total.
  const slots = usePump(
    useShallow(({ modules }) =>
      SLOTS.filter((slot) => modules[slot].attached || modules[slot].counted > 0),
    ),
  );
  const sizes = useRowSizes(Array<string>(slots.length + 1).fill('mL'), true);
  return (
    <>
      <PageTitle title={term('volumeInfused')} />
      {[...slots, null].map((slot) => (
        <FigureRow
          key={slot}
          label={slot ? term('channel', { slot }) : t('total')}
          unit="mL"
          active={slot === null}
          sizes={sizes}
        >
          <Counted slot={slot} sizes={sizes} />
        </FigureRow>
      ))}
    </>
  );
}

function Counted({ slot, sizes }: { slot: Slot | null; sizes: RowSizes }): ReactElement {
  const format = useFormat();
  return (
    <Figure
      testID={`volume-${slot ?? 'total'}`}
      sizes={sizes}
      read={(pump) => ({
        text: format.number(shownMl(slot ? pump.modules[slot].counted : totalCounted(pump))),
      })}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';

import { Bag, BagFluid } from '@/components/pump/Bag';
import { DripChamber } from '@/components/pump/DripChamber';
import { Syringe } from '@/components/pump/Syringe';
import type { Slot } from '@/services/pump/slots';

import { useModule } from '../useDerived';
import { useFlow, useLevel, usePrinted, type Place } from './useContainer';

// The drawings that follow delivery. Each is a leaf, so a tick renders nothing around it.

interface LiveBagProps extends Place {
  width: number;
  height: number;
  children?: ReactNode;
}

export function LiveBag({ width, height, children, ...place }: LiveBagProps): ReactElement {
  return (
    <Bag width={width} height={height} fluid={<LiveFluid {...place} height={height} />}>
      {children}
    </Bag>
  );
}

/** Until a program says what it is, the bag that waits on the hook is a full one. */
function LiveFluid({ height, ...place }: Place & { height: number }): ReactElement {
  return <BagFluid level={useLevel(place, Math.round(height)) ?? 1} height={height} />;
}

export function LiveChamber({ height, ...place }: Place & { height: number }): ReactElement {
  const primed = useModule(
    place.slot,
    ({ loaded, line }) => loaded && line[place.hook]?.remaining !== 0,
  );
  return (
    <DripChamber
      flowMlH={useFlow(place)}
      primed={primed}
      height={height}
      dropTestID={`drop-${place.slot}-${place.hook}`}
    />
  );
}

/** How a syringe is drawn until a program says what size it is. */
const USUAL_SYRINGE_ML = 50;

export function LiveSyringe({ slot, height }: { slot: Slot; height: number }): ReactElement {
  const place: Place = { slot, hook: 'primary' };
  const sizeMl = usePrinted(place)?.syringeSizeMl;
  return (
    <Syringe
      height={height}
      sizeMl={sizeMl ?? USUAL_SYRINGE_ML}
      numbered={Boolean(sizeMl)}
      level={useLevel(place, 100) ?? 1}
    />
  );
}

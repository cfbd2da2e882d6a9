import { useEffect, useMemo } from 'react';

export const HOLD_MS = 2000;

interface Hold {
  begin: () => void;
  end: () => void;
}

function createHold(onHeld: () => void): Hold {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const end = (): void => clearTimeout(timer);
  const begin = (): void => {
    end();
    timer = setTimeout(onHeld, HOLD_MS);
  };
  return { begin, end };
}

/** A long press. `onLongPress` would not do: it knows neither a held key nor three fingers. */
export function useHold(onHeld: () => void): Hold {
  const hold = useMemo(() => createHold(onHeld), [onHeld]);
  useEffect(() => hold.end, [hold]);
  return hold;
}

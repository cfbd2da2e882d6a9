import { useShallow } from 'zustand/react/shallow';

import type { Module } from '@/services/pump/module';
import { attachedModules, type PumpState } from '@/services/pump/pumpState';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

function oncePerSource<Source, Part>(derive: (source: Source) => Part): (source: Source) => Part {
  let last: { source: Source; part: Part } | undefined;
  return (source) => {
    if (!last || last.source !== source) last = { source, part: derive(source) };
    return last.part;
  };
}

/**
 * Something worked out from one part of the pump. It is worked out again only when that part
 * changes, and renders again only when one of its own fields does.
 */
export function useDerived<Source, Part>(
  pick: (pump: PumpState) => Source,
  derive: (source: Source) => Part,
): Part {
  const derived = oncePerSource(useShallow(derive));
  return usePump((pump) => derived(pick(pump)));
}

export function useModule<Part>(slot: Slot, derive: (module: Module) => Part): Part {
  return useDerived((pump) => pump.modules[slot], derive);
}

export function useAttachedSlots(): Slot[] {
  return usePump(useShallow((pump) => attachedModules(pump).map((module) => module.slot)));
}

import type { DrugLabel } from '@/services/clinical/label';
import { containerInWords } from '@/services/i18n/clinicalWords';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { bedsideMessages } from '@/services/i18n/messages/bedside';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { hasSpareFor } from '@/services/pump/containers';
import { sourceOf, type Container } from '@/services/pump/line';
import { trueFlow } from '@/services/pump/reading';
import type { Hook, Slot } from '@/services/pump/slots';
import { VOLUME_PER_ML } from '@/services/pump/volume';
import { usePump } from '@/services/runtime/hooks';

import { useModule } from '../useDerived';
import { drawnUp } from './drawnUp';

export interface Place {
  slot: Slot;
  hook: Hook;
}

export type Printed = Pick<Container, 'label' | 'syringeSizeMl'>;

/** What is printed on the container that hangs here. It does not change as the container empties. */
export function usePrinted({ slot, hook }: Place): Printed | null {
  const hung = useModule(slot, ({ line }) => {
    const container = line[hook];
    if (!container) return null;
    const { label, syringeSizeMl, followsProgram } = container;
    return { label, syringeSizeMl, followsProgram };
  });
  if (!hung) return null;
  const { label, syringeSizeMl, followsProgram } = hung;
  const isDrawnUp = followsProgram && label !== null && syringeSizeMl !== null;
  return { label: isDrawnUp ? drawnUp(label, syringeSizeMl) : label, syringeSizeMl };
}

/** How full it looks, from 0 to 1, in as many steps as the drawing can show. */
export function useLevel({ slot, hook }: Place, steps: number): number | null {
  return useModule(slot, ({ line }) => {
    const container = line[hook];
    if (!container) return null;
    const { syringeSizeMl, full, remaining } = container;
    const capacity = syringeSizeMl ? syringeSizeMl * VOLUME_PER_ML : full;
    return Math.min(1, Math.ceil((remaining / capacity) * steps) / steps);
  });
}

/** The rate at which fluid really leaves this container, whatever the pump believes. */
export function useFlow({ slot, hook }: Place): number {
  return useModule(slot, (module) => (sourceOf(module.line) === hook ? trueFlow(module) : 0));
}

export function useHasSpare({ slot, hook }: Place): boolean {
  return usePump((pump) => hasSpareFor(pump, pump.modules[slot], hook));
}

export function useHasSecondary(slot: Slot): boolean {
  return useModule(slot, ({ line }) => line.secondary !== null);
}

/** `Bag A` */
export function usePlaceName({ slot, hook }: Place): string {
  const isSyringe = useModule(slot, (module) => module.type === 'syringe');
  return useTranslator(bedsideMessages)(`container.${isSyringe ? 'syringe' : hook}`, { slot });
}

/** `Bag A: Norepinephrine 4 mg/250 mL` */
export function useSpokenLabel(place: Place): string {
  const locale = useLocale();
  const name = usePlaceName(place);
  const printed = usePrinted(place);
  return printed ? `${name}: ${containerInWords(printed, locale)}` : name;
}

/** A label's name and the lines under it: `4 mg`, `in 250 mL`. */
export function useLabelLines(label: DrugLabel | null): { name: string; details: string[] } {
  const t = useTranslator(bedsideMessages);
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  if (!label) return { name: term('unnamedFluid'), details: [] };
  const { concentrationAmount: amount, concentrationUnit: unit } = label;
  const volume = format.quantity(label.diluentMl, 'mL');
  return {
    name: format.text(label.name),
    details: amount && unit ? [format.quantity(amount, unit), t('inVolume', { volume })] : [volume],
  };
}

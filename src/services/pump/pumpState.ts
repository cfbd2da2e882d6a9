import type { CareArea } from '@/services/clinical/drugSchema';
import { NO_TEXT, type Bilingual } from '@/utils/bilingual';
import { sumOf } from '@/utils/sumOf';

import type { Alarm } from './alarmPolicy';
import type { Clock } from './clock';
import type { Draft } from './draft';
import type { Container, LinePlace } from './line';
import { newModule, type Module } from './module';
import type { Order, Patient } from './orderSchema';
import { fullPower, type PowerState } from './power';
import type { Hook, Slot } from './slots';
import type { Volume } from './volume';

/** Something that the learner is in the middle of, away from the keys. */
export type BedsideTask =
  | { kind: 'traceLine'; slot: Slot; looked: LinePlace[] }
  | { kind: 'chooseSpare'; slot: Slot; hook: Hook };

/** What a nurse has around the pump. The pump itself knows none of it. */
export interface Bedside {
  patient: Patient | null;
  handover: Bilingual;
  /** Oldest first. A replaced order stays on the card. */
  orders: Order[];
  /** Cues shown to the learner, oldest first. */
  cues: Bilingual[];
  /** How many orders and cues, from the first on, the learner has seen. */
  seen: { orders: number; cues: number };
  spares: Container[];
  checkLineDelaySec: number;
  task: BedsideTask | null;
}

export interface PumpState {
  clock: Clock;
  careArea: CareArea;
  modules: Record<Slot, Module>;
  alarms: Alarm[];
  power: PowerState;
  /** The weight last programmed, which is offered again. The true one is on the wristband. */
  weightKg: number | null;
  selected: Slot | null;
  /** What is being typed, always for the selected channel. */
  draft: Draft | null;
  /** What the display shows while there is no draft. */
  page: 'home' | 'volumes' | 'careArea';
  bedside: Bedside;
}

/** The pump as it is switched on: one idle pump module, on mains. */
export function newPump(careArea: CareArea): PumpState {
  return {
    clock: { pumpMs: 0, realBeats: 0, speed: 1 },
    careArea,
    modules: {
      A: newModule('A', 'pump', true),
      B: newModule('B', 'pump', false),
      C: newModule('C', 'pump', false),
      D: newModule('D', 'pump', false),
    },
    alarms: [],
    power: fullPower(),
    weightKg: null,
    selected: null,
    draft: null,
    page: 'home',
    bedside: {
      patient: null,
      handover: NO_TEXT,
      orders: [],
      cues: [],
      seen: { orders: 0, cues: 0 },
      spares: [],
      checkLineDelaySec: 0,
      task: null,
    },
  };
}

export function attachedModules(pump: PumpState): Module[] {
  return Object.values(pump.modules).filter((module) => module.attached);
}

export function selectedModule(pump: PumpState): Module | null {
  return pump.selected && pump.modules[pump.selected];
}

/** Whether any channel holds a program, running or not. */
export function hasInfusion(pump: PumpState): boolean {
  return attachedModules(pump).some((module) => module.infusion !== null);
}

/** What all the channels have counted since Clear. */
export function totalCounted(pump: PumpState): Volume {
  return sumOf(Object.values(pump.modules), (module) => module.counted);
}

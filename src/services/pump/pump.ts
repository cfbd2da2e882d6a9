import { produce } from 'immer';

import { settleAlarms, settleBattery } from './alarms';
import { beatsPerPumpMs, pumpMsUntilReal } from './clock';
import { TYPING_KEYS, type PumpCommand, type TypingKey } from './commands';
import { deliver, msUntilChannelEvent, settleChannel } from './delivery';
import type { PumpEvent } from './events';
import { applyInstructorCommand, isInstructorCommand } from './instructorCommands';
import { typeKey } from './keypad';
import { applyLearnerCommand } from './learnerCommands';
import { isRunning } from './module';
import { isDraining, msUntilBatteryAlarm } from './power';
import type { PumpState } from './pumpState';
import { hasReadingChanged, readChannel } from './reading';
import type { Refusal } from './refusals';
import { SLOTS, type Slot } from './slots';
import type { Turn } from './turn';

export interface PumpOutcome extends Turn {
  refusal: Refusal | null;
}

export function readingEvent(pump: PumpState, slot: Slot): PumpEvent {
  return { moduleSlot: slot, detail: { code: 'reading', reading: readChannel(pump, slot) } };
}

function transition(pump: PumpState, change: (turn: Turn) => Refusal | void): PumpOutcome {
  const start: PumpOutcome = { pump, events: [], refusal: null };
  return produce(start, (turn) => {
    turn.refusal = change(turn) ?? null;
  });
}

/** Makes a change, applies all that follows from it at once, and reads the channels it changed. */
function settledTransition(
  pump: PumpState,
  change?: (turn: Turn) => Refusal | void,
  lastRead = pump,
): PumpOutcome {
  const changed = change ? transition(pump, change) : { pump, events: [], refusal: null };
  const settled = transition(changed.pump, (turn) => {
    for (const slot of SLOTS) settleChannel(turn, turn.pump.modules[slot]);
    settleBattery(turn);
    settleAlarms(turn);
  });
  const readings = SLOTS.filter((slot) => hasReadingChanged(lastRead, settled.pump, slot)).map(
    (slot) => readingEvent(settled.pump, slot),
  );
  return {
    pump: settled.pump,
    events: [...changed.events, ...settled.events, ...readings],
    refusal: changed.refusal,
  };
}

/** Whether a command changes only the number being typed, so that its moment does not matter. */
export function isTyping(command: { type: string }): command is { type: 'key'; key: TypingKey } {
  return command.type === 'key' && 'key' in command && TYPING_KEYS.some((k) => k === command.key);
}

export function applyPumpCommand(pump: PumpState, command: PumpCommand): PumpOutcome {
  if (isTyping(command)) return transition(pump, (turn) => typeKey(turn.pump, command.key));
  return settledTransition(pump, (turn) =>
    isInstructorCommand(command)
      ? applyInstructorCommand(turn, command)
      : applyLearnerCommand(turn, command),
  );
}

/**
 * Applies whatever is due at this moment. `before` is the pump before time last ran: a bag that
 * emptied on the very millisecond has changed its channel's reading already.
 */
export function settle(pump: PumpState, before = pump): PumpOutcome {
  return settledTransition(pump, undefined, before);
}

/** The pump time until something is next due. Infinity while the pump is at rest. */
export function msUntilPumpEvent(pump: PumpState): number {
  const { clock } = pump;
  return Math.min(
    msUntilBatteryAlarm(pump.power),
    ...SLOTS.map((slot) => msUntilChannelEvent(pump.modules[slot], clock.pumpMs)),
    ...pump.alarms.map(({ silencedUntil }) =>
      silencedUntil === null ? Infinity : pumpMsUntilReal(clock, silencedUntil),
    ),
  );
}

/** Lets pump time pass, no further than `msUntilPumpEvent`. */
export function runFor(pump: PumpState, pumpMs: number): PumpState {
  return produce(pump, (next) => {
    next.clock.pumpMs += pumpMs;
    next.clock.realBeats += pumpMs * beatsPerPumpMs(pump.clock);
    if (isDraining(pump.power)) next.power.chargeMs -= pumpMs;
    for (const slot of SLOTS) {
      if (isRunning(pump.modules[slot])) deliver(next.modules[slot], pumpMs);
    }
  });
}

import type { DeviceServices } from '@/services/ports';
import { soundingPriority, type Priority } from '@/services/pump/alarmPolicy';
import type { LearnerCommand } from '@/services/pump/commands';
import type { Command } from '@/services/session/session';
import type { Outcome } from '@/services/session/sessionState';

/** Whether a command is given on the unit, which beeps, or by hand at the bedside. */
const BEEPS: Partial<Record<Command['type'], boolean>> = {
  key: true,
  softKey: true,
  selectChannel: true,
  chooseSyringeSize: true,
  chooseDrug: true,
  chooseCareArea: true,
  releaseModule: true,
  questionOrder: true,
  takeBackTyping: false,
  toggleDoor: false,
  toggleClamp: false,
  toggleSecondaryHeight: false,
  toggleMains: false,
  hangSpare: false,
  inspectLine: false,
  fixLine: false,
  closeTask: false,
  readOrders: false,
} satisfies Record<LearnerCommand['type'], boolean>;

interface Sounds {
  /** Keeps the alarm tone in step with the pump, and chimes for a new order or cue. */
  follow(outcome: Outcome): void;
  /** Answers a learner's command. The instructor's make no sound that could give them away. */
  answer(command: Command, outcome: Outcome): void;
  hush(isHushed: boolean): void;
}

export function createSounds({ audio, haptics, clock }: DeviceServices): Sounds {
  let urgent: Priority | null = null;
  let sounding: Priority | null = null;
  let hushed = false;

  function setTone(): void {
    const priority = hushed ? null : urgent;
    if (priority === sounding) return;
    sounding = priority;
    if (priority) audio.loop(priority);
    else audio.stop();
  }

  return {
    follow({ state, events }) {
      if (events.some(({ detail }) => detail.code === 'orderGiven' || detail.code === 'cueShown')) {
        audio.play('order');
      }
      urgent = soundingPriority(state.pump.alarms);
      setTone();
    },
    answer(command, { refusal }) {
      const beeps = BEEPS[command.type];
      if (beeps === undefined) return;
      const answer = refusal ? 'refusal' : 'key';
      // Starting a sound and a vibration would otherwise hold up the paint of the key.
      clock.after(0, () => {
        if (beeps || refusal) audio.play(answer);
        haptics[answer]();
      });
    },
    hush(isHushed) {
      hushed = isHushed;
      setTone();
    },
  };
}

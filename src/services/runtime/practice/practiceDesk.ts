import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Brief } from '@/services/practice/brief';
import { PRACTICE_SLOT, type Exercise } from '@/services/practice/exercise';
import { feedbackOn } from '@/services/practice/feedback';
import type { Feedback } from '@/services/practice/feedbackSchema';
import { nextExercise } from '@/services/practice/nextExercise';
import {
  afterAnswer,
  afterSetAnswer,
  isFinished,
  setWithCode,
  withSetOpen,
} from '@/services/practice/progress';
import { codeFault, exercisesOf } from '@/services/practice/setWork';
import type { SkillChoice } from '@/services/practice/skills';
import { stageOf } from '@/services/practice/stage';
import { oncePer } from '@/utils/oncePer';

import type { Live } from '../live/liveSession';
import type { PracticeView } from '../practiceView';
import type { Runtime } from '../runtime';
import {
  CLEAR_DESK,
  hasNextOrder,
  type DeskState,
  type Origin,
  type PracticeSheet,
} from './deskState';
import { takePracticeKey } from './practiceKeys';
import { createPracticeRecords, type PracticeRecords } from './practiceRecords';

export interface PracticeDesk {
  store: StoreApi<DeskState>;
  records: PracticeRecords;
  open(): Promise<void>;
  practise(choice: SkillChoice): void;
  refuse(refusal: DeskState['refusal']): void;
  askForCode(): void;
  openSet(code: string): void;
  question(): void;
  skip(): void;
  next(): void;
  show(sheet: PracticeSheet | null): void;
  showSkills(): void;
  close(): void;
}

function createPracticeDesk(runtime: Runtime): PracticeDesk {
  const { session, practiceView: view, services } = runtime;
  const records = createPracticeRecords(runtime);
  const store = createStore(() => CLEAR_DESK);
  let isActing = false;

  /** Changes the session without answering its own changes. */
  function act(change: () => void): void {
    isActing = true;
    try {
      change();
    } finally {
      isActing = false;
    }
  }

  function turnTo(page: 'skills' | 'code' | null): void {
    act(session.endPractice);
    view.setState({ page, answerKey: null });
    store.setState(CLEAR_DESK);
  }

  function answerKeyFor({ skill }: Brief, origin: Origin): PracticeView['answerKey'] {
    if (skill === 'first' || skill === 'alarms') return null;
    if (skill === 'findError') return { id: 'noError', onPress: () => finish(false) };
    const ask = (): void => desk.show({ kind: 'question' });
    return { id: 'question', onPress: 'code' in origin ? ask : desk.question };
  }

  function begin({ brief, scenario }: Exercise, origin: Origin): void {
    act(() => session.startPractice(scenario));
    store.setState({ ...CLEAR_DESK, task: { brief, origin } });
    view.setState({ page: 'order', answerKey: answerKeyFor(brief, origin) });
  }

  function refuse(refusal: DeskState['refusal']): void {
    store.setState({ refusal });
    services.audio.play('refusal');
    services.haptics.refusal();
  }

  function practise(choice: SkillChoice): void {
    const { book, progress } = records.store.getState();
    const exercise = book && nextExercise(book, progress, choice);
    if (exercise) begin(exercise, { choice });
    else refuse('noDrug');
  }

  function openSet(code: string): void {
    const { book, progress } = records.store.getState();
    if (!book) return refuse('stillLoading');
    const fault = codeFault(book, code);
    if (fault) return refuse(fault);
    const opened = withSetOpen(progress, code, services.clock.wallMs());
    if (opened !== progress) records.keep(opened);
    const answered = setWithCode(opened, code)?.answers.length ?? 0;
    const exercise = exercisesOf(book, code)[answered];
    if (exercise) begin(exercise, { code, position: answered + 1 });
  }

  function record(feedback: Feedback, origin: Origin): PracticeSheet | null {
    const { progress } = records.store.getState();
    if ('choice' in origin) {
      records.keep(afterAnswer(progress, feedback));
      return { kind: 'feedback', feedback };
    }
    const after = afterSetAnswer(progress, origin.code, feedback, services.clock.wallMs());
    records.keep(after);
    const set = setWithCode(after, origin.code);
    return set && isFinished(set) ? { kind: 'result', set } : null;
  }

  function finish(skipped: boolean): void {
    const { task } = store.getState();
    if (!task || view.getState().page !== 'order') return;
    act(() => session.dispatch({ type: 'stopScenario' }));
    const events = session.store.getState().practiceEvents ?? [];
    const outcome = record(feedbackOn(task.brief, events, skipped), task.origin);
    store.setState({ outcome, sheet: outcome, isNotFlowing: false });
    view.setState({ page: 'answered', answerKey: null });
    hush();
  }

  /** The pump runs on behind the feedback, but no alarm is left to sound there. */
  function hush(): void {
    if (session.store.getState().state.pump.alarms.length === 0) return;
    act(() => {
      session.dispatch({ type: 'setPower', source: 'mains' });
      session.dispatch({ type: 'key', key: 'channelOff' });
    });
  }

  function follow({ state: { pump, run }, practiceEvents }: Live, before: Live): void {
    const { page } = view.getState();
    const { task, isNotFlowing } = store.getState();
    if (isActing || !page) return;
    if (!task || !practiceEvents) {
      // The pump is wanted for something else.
      if (task || pump.draft || run !== before.state.run) turnTo(null);
      return;
    }
    if (practiceEvents === before.practiceEvents) return;
    const { attached, type: moduleType } = pump.modules[PRACTICE_SLOT];
    // No instructor is there to put a released module back.
    if (!attached) act(() => session.dispatch({ type: 'attach', slot: PRACTICE_SLOT, moduleType }));
    if (page === 'answered') return hush();
    const stage = stageOf(task.brief, pump, practiceEvents);
    if (stage === 'answered') finish(false);
    else if (isNotFlowing !== (stage === 'notFlowing'))
      store.setState({ isNotFlowing: !isNotFlowing });
  }

  function next(): void {
    const { task } = store.getState();
    if (!task || !hasNextOrder(store.getState())) turnTo('skills');
    else if ('choice' in task.origin) practise(task.origin.choice);
    else openSet(task.origin.code);
  }

  session.store.subscribe(follow);
  // The instructor's side never shows an exercise, nor acts on one.
  runtime.lock.subscribe(({ phase }) => phase === 'unlocked' && turnTo(null));

  const desk: PracticeDesk = {
    store,
    records,
    practise,
    openSet,
    next,
    refuse,
    open() {
      turnTo('skills');
      return records.load();
    },
    askForCode: () => turnTo('code'),
    question: () => session.dispatch({ type: 'questionOrder' }),
    skip: () => finish(true),
    show: (sheet) => store.setState({ sheet }),
    showSkills: () => turnTo('skills'),
    close: () => turnTo(null),
  };
  view.setState({
    takeKey: (key) => takePracticeKey(runtime, desk, key),
    leaveOrder: desk.showSkills,
  });
  return desk;
}

/** Built on first use and not with the runtime, so that the pump loads none of it. */
export const practiceDeskOf = oncePer(createPracticeDesk);

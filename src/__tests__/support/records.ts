import { play } from './plays';

const FIRST_LESSON = Date.UTC(2027, 0, 4, 9);

/** The changes that store these events as one session. */
export function storedSession(id, events, { startedAt = FIRST_LESSON, label = '' } = {}) {
  const { scenario } = events[0].detail;
  return {
    sessions: [
      {
        id,
        startedAt,
        scenarioId: scenario?.id ?? null,
        scenarioName: scenario?.name ?? null,
        label,
      },
    ],
    events: events.map((event) => ({
      ...event,
      sessionId: id,
      wallTime: startedAt + event.realMs,
    })),
  };
}

/** A log of any length, made of a real run's events over and over. It is no run to debrief. */
export function repeatedEvents(count) {
  const [first, ...rest] = play('pressor-occlusion', 'good').events;
  return Array.from({ length: count }, (_, index) => ({
    ...(index === 0 ? first : rest[(index - 1) % rest.length]),
    seq: index + 1,
    simTime: index * 1000,
  }));
}

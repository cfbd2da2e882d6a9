import { debriefOf } from '@/services/debrief/debrief';
import { debriefPage } from '@/services/reports/debriefPage';

import { playing, seconds } from './bedside';
import { US } from './locales';
import { builtInScenario } from './plays';

/** A built-in scenario under way, with any of its parts replaced. */
export const start = (id, changes = {}) => playing({ ...builtInScenario(id), ...changes });

/** The debrief of a session as it stands. */
export const debriefNow = (bedside) => debriefOf(bedside.send({ type: 'takeReadings' }).events);

export function pageOf(events, locale = US, facts = {}) {
  const startedAt = new Date(2027, 0, 7, 10, 20).getTime();
  const usual = { label: '', startedAt, isLive: false, unreadableEvents: 0 };
  return debriefPage(debriefOf(events), { ...usual, ...facts }, locale);
}

/** A real run of titrations and alarms, cut to this many events. */
export function longRun(eventCount) {
  const bedside = start('pressor-occlusion', { steps: [] });
  for (let round = 0; bedside.events.length < eventCount; round += 1) {
    bedside.wait(seconds(5)).titrate('A', (5 + (round % 20)) / 100);
    bedside.wait(seconds(5)).inject('A', 'air').press('silence', 'restart');
    bedside.wait(seconds(5)).soft('clearAir').press('restart');
  }
  return bedside.events.slice(0, eventCount);
}

import type { Chart } from '@/services/debrief/chart/chart';
import { chartOf } from '@/services/debrief/chart/chartLayout';
import type { ChannelDebrief, Debrief } from '@/services/debrief/debrief';
import type { Locale } from '@/services/i18n/locale';
import { shownMl } from '@/services/pump/volume';

import { truthsTable, type Table } from './debriefTables';
import { wordingIn } from './debriefWording';

export interface ChannelPage {
  title: string;
  reached: string;
  tables: (Table & { disagree: boolean })[];
  /** Null for a run in which no time passed. */
  timeline: {
    title: string;
    /** The line in words, for a screen reader. */
    summary: string;
    draw: (size: { width: number; plotHeight: number }) => Chart;
  } | null;
}

const LEVELS_READ_OUT = 12;

function timelinePage(
  channel: ChannelDebrief,
  { paces }: Debrief,
  locale: Locale,
): ChannelPage['timeline'] {
  if (paces.length === 0) return null;
  const { pageText: t, format, clock, duration } = wordingIn(locale);
  const title = t(channel.unit === 'mL/h' ? 'chart.rate' : 'chart.dose', {
    unit: format.unit(channel.unit),
  });
  const levels = channel.levels
    .filter((level, index, all) => level.delivered !== all[index - 1]?.delivered)
    .slice(0, LEVELS_READ_OUT)
    .map(({ delivered, fromMs }) =>
      t('chart.level', { value: delivered ?? t('band.bolus'), at: clock(fromMs) }),
    );
  return {
    title,
    summary: t('chart.summary', { title, levels: levels.join('; ') }),
    draw: (size) =>
      chartOf(channel, paces, size, {
        number: format.number,
        time: duration,
        band: (kind) => t(`band.${kind}`),
        mark: (kind) => t(`mark.${kind}`),
        ordered: t('ordered'),
        delivered: t('delivered'),
      }),
  };
}

/** One channel's part of a debrief, in words. */
export function channelPage(
  channel: ChannelDebrief,
  debrief: Debrief,
  locale: Locale,
): ChannelPage {
  const { pageText: t, term, format } = wordingIn(locale);
  const patient = debrief.scenario?.initialState.patient ?? null;
  return {
    title: term('channel', { slot: channel.slot }),
    reached: t('reached', { volume: format.quantity(shownMl(channel.delivered), 'mL') }),
    tables: channel.truths.map((truths) => ({
      ...truthsTable(truths, patient, locale),
      disagree: truths.disagree,
    })),
    timeline: timelinePage(channel, debrief, locale),
  };
}

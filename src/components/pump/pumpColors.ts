import type { Priority } from '@/services/pump/alarmPolicy';

import { colors } from '../theme';

/** The theme's colours, and the shades that only the device is drawn in. */
export const pumpColors = {
  ...colors,
  displayPanel: '#172e39',
  displayField: '#17414d',
  displayRule: '#2a4350',
  displayRunning: '#7fe0a5',
  displayAlarm: '#ff9c94',
  lightOff: '#cfd9de',
  lightGreen: '#2fb668',
  lightRed: '#f0342c',
  bay: '#d3dde2',
  groove: '#bccad1',
  steel: '#7d909a',
  plastic: '#f4fafc',
  plasticEdge: '#7a9fae',
  tube: '#62b6cf',
} as const;

/** The marks repeat the priority for those who cannot tell the colours apart. */
export const ALARM_LOOK: Record<Priority, { ground: string; ink: string; marks: string }> = {
  high: { ground: colors.alarm, ink: colors.surface, marks: '!!!' },
  medium: { ground: colors.caution, ink: colors.ink, marks: '!!' },
  low: { ground: colors.caution, ink: colors.ink, marks: '!' },
};

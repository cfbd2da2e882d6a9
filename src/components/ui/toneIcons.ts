import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '../theme';
import type { Icon } from './icon';

/** A tone is never told by colour alone. */
export const TONE_ICONS: Record<Tone, Icon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  caution: TriangleAlert,
  danger: CircleAlert,
};

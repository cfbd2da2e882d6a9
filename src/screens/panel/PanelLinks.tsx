import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListVideo from 'lucide-react-native/icons/list-video';
import Pill from 'lucide-react-native/icons/pill';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, space } from '@/components/theme';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/services/i18n/hooks';
import { panelMessages } from '@/services/i18n/messages/panel';

import { PanelKey } from './PanelKey';

const LINKS = [
  { screen: 'scenarios', icon: ListVideo },
  { screen: 'library', icon: Pill },
  { screen: 'log', icon: ScrollText },
  { screen: 'debrief', icon: ClipboardCheck },
  { screen: 'history', icon: CalendarClock },
  { screen: 'settings', icon: Settings },
] as const;

export function PanelLinks(): ReactElement {
  const t = useTranslator(panelMessages);
  const router = useRouter();
  return (
    <Row role="navigation" style={styles.links}>
      {LINKS.map(({ screen, icon }) => (
        <PanelKey
          key={screen}
          icon={icon}
          label={t(`link.${screen}`)}
          onPress={() => router.navigate(`/${screen}`)}
          testID={`open-${screen}`}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: {
    gap: 0,
    padding: space.xs,
    backgroundColor: colors.surface,
    borderTopColor: colors.line,
    borderTopWidth: 1,
  },
});

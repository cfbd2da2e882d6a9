import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageOptions,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadow, space, TOUCH_TARGET, type Tone } from '../theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TONE_ICONS } from '../ui/toneIcons';

export interface Notice {
  message: string;
  tone?: Tone;
  /** Such as Undo. */
  action?: { label: string; onPress: () => void };
  /** It stays until it is hidden or replaced, as for work that is going on. */
  stays?: boolean;
}

const READING_MS = 4000;
const DECIDING_MS = 10_000;

/** Shows each notice that it is given, for as long as that notice needs. */
export function NoticeBanner({ notice }: { notice: Notice }): ReactElement {
  useEffect(() => {
    const shown: MessageOptions = {
      ...notice,
      autoHide: !notice.stays,
      duration: notice.action ? DECIDING_MS : READING_MS,
      // Touches pass through a notice, but its button must not cover the header's.
      position: notice.action ? 'bottom' : 'top',
    };
    showMessage(shown);
  }, [notice]);
  return <FlashMessage animated={false} MessageComponent={NoticeCard} />;
}

function NoticeCard({ message: notice }: { message: Notice }): ReactElement {
  const { message, tone = 'info', action } = notice;
  const insets = useSafeAreaInsets();
  const ToneIcon = TONE_ICONS[tone];
  const act = (): void => {
    hideMessage();
    action?.onPress();
  };

  return (
    <View
      style={[styles.stage, { marginTop: insets.top + TOUCH_TARGET, marginBottom: insets.bottom }]}
    >
      <View style={[styles.card, tone === 'danger' && styles.danger, !action && styles.passive]}>
        <View>
          <ToneIcon size={20} color={colors.surface} />
        </View>
        <Text role="alert" tone="inverse">
          {message}
        </Text>
        {action && <Button label={action.label} onPress={act} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', padding: space.sm, pointerEvents: 'box-none' },
  card: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.ink,
    borderRadius: radius.md,
    boxShadow: shadow.raised,
  },
  danger: { backgroundColor: colors.alarmInk },
  passive: { pointerEvents: 'none' },
});

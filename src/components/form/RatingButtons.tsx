import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTranslator } from '@/services/i18n/hooks';
import { checkMessages } from '@/services/i18n/messages/checks';

import { colors, radius, space, TOUCH_TARGET } from '../theme';
import { keyProps } from '../ui/keyProps';

const RATINGS = [
  { met: true, name: 'met', icon: Check, ground: colors.running },
  { met: false, name: 'notMet', icon: X, ground: colors.alarm },
] as const;

interface RatingButtonsProps {
  /** What is rated, for a screen reader. */
  subject: string;
  value: boolean | null;
  onChange: (met: boolean | null) => void;
}

/** Met or not met. Pressing the chosen one again takes the rating back. */
export function RatingButtons({ subject, value, onChange }: RatingButtonsProps): ReactElement {
  const t = useTranslator(checkMessages);
  return (
    <View style={styles.pair}>
      {RATINGS.map(({ met, name, icon: RatingIcon, ground }) => {
        const isChosen = value === met;
        const toggle = (): void => onChange(isChosen ? null : met);
        return (
          <Pressable
            key={name}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${t(`verdict.${name}`)}: ${subject}`}
            onPress={toggle}
            {...keyProps({ ' ': toggle })}
            style={({ pressed }) => [
              styles.button,
              isChosen && { backgroundColor: ground, borderColor: ground },
              pressed && styles.pressed,
            ]}
          >
            <RatingIcon size={20} color={isChosen ? colors.surface : colors.quietInk} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.xs },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.edge,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  pressed: { opacity: 0.6 },
});

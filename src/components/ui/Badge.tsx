import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '../theme';
import type { Icon } from './icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function Badge({ label, tone = 'neutral', icon: BadgeIcon }: BadgeProps): ReactElement {
  return (
    <View style={styles.snug}>
      <View style={[styles.badge, { backgroundColor: tones[tone].ground }]}>
        {BadgeIcon && <BadgeIcon size={14} color={tones[tone].ink} />}
        <Text variant="small" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  snug: { alignItems: 'flex-start', maxWidth: '100%' },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

interface BannerProps {
  message: string;
  title?: string;
  /** A screen reader announces `danger` at once. */
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
  testID?: string;
}

export function Banner({
  message,
  title,
  tone = 'info',
  action,
  children,
  testID,
}: BannerProps): ReactElement {
  const ToneIcon = TONE_ICONS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].ground }]} testID={testID}>
      <ToneIcon size={20} color={tones[tone].ink} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text role={tone === 'danger' ? 'alert' : undefined} style={styles.message}>
          {message}
        </Text>
        {children}
        {action && <Button {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.md },
  texts: { flex: 1, gap: space.xs },
  message: { fontSize: 15 },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
});

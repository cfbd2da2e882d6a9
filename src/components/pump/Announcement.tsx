import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

/** Has a screen reader say a text whenever it changes. A browser listens to live regions instead. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    if (!text || Platform.OS === 'web') return;
    // Unless it is queued, VoiceOver cuts an alarm short for the prompt that follows it.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}

/** Words for a screen reader alone. */
export function Announcement({ text }: { text: string }): ReactElement | null {
  useAnnouncement(text);
  if (Platform.OS !== 'web') return null;
  return (
    <Text role="alert" style={styles.unseen}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});

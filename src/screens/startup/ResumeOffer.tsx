import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, radius, space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { startupMessages } from '@/services/i18n/messages/startup';
import { timeMatters } from '@/services/records/checkpoint';
import { useRuntime, useSession } from '@/services/runtime/hooks';
import type { SessionState } from '@/services/session/sessionState';

function needsDisplay(state: SessionState): boolean {
  const { pump, run } = state;
  return pump.draft !== null || pump.page !== 'home' || run !== null || timeMatters(state);
}

/** Fills the pump's display, as a real pump asks at power-on. It names no scenario. */
export function ResumeOffer(): ReactElement | null {
  const t = useTranslator(startupMessages);
  const format = useFormat();
  const { recorder, session } = useRuntime();
  const { checkpoint } = useStore(recorder.offer);
  const givesWay = useSession((state) => checkpoint !== null && needsDisplay(state));
  if (!checkpoint || givesWay) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.offer]}>
      <View role="alert">
        <Text variant="heading" style={[styles.centred, styles.title]}>
          {t('resumeTitle')}
        </Text>
        <Text variant="caption" style={[styles.centred, styles.when]}>
          {t('resumeWhen', { when: format.dateTime(checkpoint.savedAt) })}
        </Text>
      </View>
      <Row style={styles.actions}>
        <Button label={t('startAfresh')} onPress={recorder.declineOffer} />
        <Button
          label={t('resume')}
          variant="primary"
          onPress={session.resume}
          testID="resume-session"
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    justifyContent: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.display,
  },
  centred: { textAlign: 'center' },
  title: { fontSize: 22, color: colors.displayText },
  when: { color: colors.displayQuiet },
  actions: { justifyContent: 'center' },
});

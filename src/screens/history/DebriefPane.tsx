import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageScroll } from '@/components/page/PageScroll';
import { Button } from '@/components/ui/Button';
import { SessionDebrief } from '@/screens/debrief/SessionDebrief';
import { useDebrief } from '@/screens/debrief/useDebrief';
import { useRunAgain } from '@/screens/debrief/useRunAgain';

interface DebriefPaneProps {
  sessionId: string;
  /** Shown once the session has been deleted. */
  absent: ReactElement;
}

export function DebriefPane({ sessionId, absent }: DebriefPaneProps): ReactElement {
  const reading = useDebrief(sessionId);
  const runAgain = useRunAgain(reading.value?.debrief.scenario);
  return (
    <View style={styles.pane} testID="debrief">
      <PageScroll>
        <SessionDebrief
          reading={reading}
          absent={absent}
          action={runAgain && <Button {...runAgain} />}
        />
      </PageScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});

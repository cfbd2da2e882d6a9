import { router, Stack, useFocusEffect } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { InstructorNavigationProvider } from '@/components/page/InstructorNavigation';
import { useRuntime } from '@/services/runtime/hooks';
import { useLock } from '@/services/runtime/useLock';

import { ScreenError } from './ScreenError';
import { showPump } from './showPump';

const SCREEN_OPTIONS = { headerShown: false };

function goBack(): void {
  if (router.canGoBack()) router.back();
  else showPump();
}

function ReturnToPump(): null {
  useFocusEffect(showPump);
  return null;
}

/** SILENCE is out of reach on these screens, and no class can debrief over an alarm. */
function useHushedPump(): void {
  const { session } = useRuntime();
  useEffect(() => {
    session.hush(true);
    return () => session.hush(false);
  }, [session]);
}

/**
 * The guard on every instructor route. While the lock is shut no screen under it is rendered,
 * whether it is reached by a link, a reload or Back.
 */
export function InstructorLayout(): ReactElement {
  const { phase, lock } = useLock((state) => state);
  useHushedPump();
  if (phase !== 'unlocked') return <ReturnToPump />;
  return (
    <InstructorNavigationProvider onBack={goBack} onBackToPump={lock}>
      <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={ScreenError} />
    </InstructorNavigationProvider>
  );
}

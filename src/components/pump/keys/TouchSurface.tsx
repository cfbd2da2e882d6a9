import { createContext, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createTouchTracker, type TouchTracker } from './touchTracker';

export const TouchContext = createContext<TouchTracker | null>(null);

/** Takes the touches of every `Touchable` inside it. */
export function TouchSurface(props: ViewProps): ReactElement {
  const [tracker] = useState(createTouchTracker);
  return (
    <TouchContext value={tracker}>
      <View
        {...props}
        onTouchStart={tracker.onTouchStart}
        onTouchEnd={tracker.onTouchEnd}
        onTouchCancel={tracker.onTouchCancel}
      />
    </TouchContext>
  );
}

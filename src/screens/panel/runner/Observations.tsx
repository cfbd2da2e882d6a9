import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { PanelCard } from '../PanelCard';
import { ClickerSwitch } from './ClickerSwitch';
import { MarkMoment } from './MarkMoment';
import { ObservedChecks } from './ObservedChecks';

/** What the instructor uses while watching the learner. */
export function Observations({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <PanelCard style={style}>
      <MarkMoment />
      <ObservedChecks />
      <ClickerSwitch />
    </PanelCard>
  );
}

import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useServices } from '@/services/runtime/hooks';

export default function PumpRoute(): ReactElement {
  return <Text testID="training-label">InfuDojo {useServices().appVersion}</Text>;
}

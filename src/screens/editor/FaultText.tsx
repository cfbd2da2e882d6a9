import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Fault } from '@/services/scenario/validation/fault';

import { useFaultAt } from './fields/useFields';

/** What is wrong with a part as a whole, and so with none of its fields. */
export function FaultText({ faults }: { faults: readonly Fault[] }): ReactElement | null {
  const { error, ...marked } = useFaultAt(faults.filter(({ path }) => path.length === 0))();
  if (!error) return null;
  return (
    <View {...marked} collapsable={false}>
      <Text variant="label" tone="danger" role="alert">
        {error}
      </Text>
    </View>
  );
}

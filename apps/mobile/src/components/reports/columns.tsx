import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Two columns of cards on a wide screen, and one under the other on a phone. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  return (
    <View className="gap-4 md:flex-row md:items-start">
      <View className="gap-4 md:flex-1">{left}</View>
      <View className="gap-4 md:flex-1">{right}</View>
    </View>
  );
}

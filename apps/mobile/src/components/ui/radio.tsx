import type { ReactElement, ReactNode } from 'react';
import { haptics } from '@/services/haptics';
import { Pressable } from './pressable';

interface RadioProps {
  isChosen: boolean;
  onChoose: () => void;
  className: string;
  children: ReactNode;
}

/** One answer of a radio group, with no look of its own. */
export function Radio({ isChosen, onChoose, ...props }: RadioProps): ReactElement {
  return (
    <Pressable
      {...props}
      role="radio"
      aria-checked={isChosen}
      onPress={() => {
        haptics.select();
        onChoose();
      }}
    />
  );
}

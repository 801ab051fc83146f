import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Box } from './box';

/** Whole, and on white as on paper, since a logo is seldom drawn for a dark ground. */
export function Logo({ uri, width }: { uri: string; width: number }): ReactElement {
  return (
    <Box className="self-center rounded-sm bg-white p-1">
      <Image
        source={{ uri }}
        contentFit="contain"
        accessibilityLabel=""
        style={{ width, height: 56 }}
      />
    </Box>
  );
}

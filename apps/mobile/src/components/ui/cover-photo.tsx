import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface CoverPhotoProps {
  uri: string;
}

// A transparent picture was drawn for a white page, in dark mode too.
const ON_WHITE = [StyleSheet.absoluteFill, { backgroundColor: 'white' }];

/** Fills its parent. A reused tile never shows the last product's photo while the next one loads. */
export function CoverPhoto({ uri }: CoverPhotoProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit="cover"
      accessibilityLabel=""
      style={ON_WHITE}
    />
  );
}

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface CoverPhotoProps {
  uri: string;
}

/** Fills its parent. A reused tile never shows the last product's photo while the next one loads. */
export function CoverPhoto({ uri }: CoverPhotoProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit="cover"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

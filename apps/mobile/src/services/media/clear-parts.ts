import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

/**
 * In a JPEG what was transparent turns black. A phone cannot paint it white first, so the picture
 * stays a PNG, which is shown on white.
 */
export async function keepWhite(image: ImageRef): Promise<[ImageRef, SaveFormat]> {
  return [image, SaveFormat.PNG];
}

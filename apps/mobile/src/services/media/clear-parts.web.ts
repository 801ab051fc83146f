import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

export async function keepWhite(image: ImageRef): Promise<[ImageRef, SaveFormat]> {
  const { width, height } = image;
  const onWhite = ImageManipulator.manipulate(image).extent({
    width,
    height,
    backgroundColor: '#fff',
  });
  return [await onWhite.renderAsync(), SaveFormat.JPEG];
}

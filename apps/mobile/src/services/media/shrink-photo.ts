import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const LONGEST_SIDE_PIXELS = 800;
const JPEG_QUALITY = 0.7;

/** A small JPEG of the image, without its location tags. Rejects if it is no image. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE_PIXELS) {
    const side = image.width > image.height ? 'width' : 'height';
    image = await context.resize({ [side]: LONGEST_SIDE_PIXELS }).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { keepWhite } from './clear-parts';

/** A logo is a PNG, since in a JPEG what was transparent turns black. */
const SHAPES = {
  photo: { longestSide: 800, format: SaveFormat.JPEG },
  logo: { longestSide: 400, format: SaveFormat.PNG },
};
const MAY_BE_CLEAR = ['image/png', 'image/webp', 'image/gif'];
const JPEG_QUALITY = 0.7;

export type PhotoShape = keyof typeof SHAPES;

/** A small copy of the image, without its location tags. Rejects if it is no image. */
export async function shrinkPhoto(
  uri: string,
  shape: PhotoShape = 'photo',
  mimeType = '',
): Promise<string> {
  const { longestSide, format: usual } = SHAPES[shape];
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > longestSide) {
    const side = image.width > image.height ? 'width' : 'height';
    image = await context.resize({ [side]: longestSide }).renderAsync();
  }
  const isClear = shape === 'photo' && MAY_BE_CLEAR.includes(mimeType);
  const [saved, format] = isClear ? await keepWhite(image) : [image, usual];
  return (await saved.saveAsync({ format, compress: JPEG_QUALITY })).uri;
}

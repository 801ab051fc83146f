import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { shrinkPhoto, type PhotoShape } from './shrink-photo';

export type PhotoOrigin = 'library' | 'camera';
export type PhotoProblem = 'noCamera' | 'notAnImage';
export type PickedPhoto = { uri: string } | { problem: PhotoProblem };

async function shrunk(
  { assets }: ImagePickerResult,
  shape?: PhotoShape,
): Promise<PickedPhoto | undefined> {
  const [asset] = assets ?? [];
  return asset && { uri: await shrinkPhoto(asset.uri, shape, asset.mimeType) };
}

/** A shrunk photo from the gallery or the camera; undefined if the user backs out. */
export async function pickPhoto(
  origin: PhotoOrigin,
  shape?: PhotoShape,
): Promise<PickedPhoto | undefined> {
  if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { problem: 'noCamera' };
  }
  const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    return await shrunk(await launch({ mediaTypes: 'images' }), shape);
  } catch {
    return { problem: origin === 'camera' ? 'noCamera' : 'notAnImage' };
  }
}

/** The photo that was being picked when Android restarted the app. It is given only once. */
export async function recoverPhoto(shape?: PhotoShape): Promise<PickedPhoto | undefined> {
  try {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? await shrunk(result, shape) : undefined;
  } catch {
    return { problem: 'notAnImage' };
  }
}

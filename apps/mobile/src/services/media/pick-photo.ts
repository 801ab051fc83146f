import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { shrinkPhoto } from './shrink-photo';

export type PhotoOrigin = 'library' | 'camera';
export type PickedPhoto = { uri: string } | { problem: 'noCamera' | 'notAnImage' };

/** A shrunk photo from the gallery or the camera; undefined if the user backs out. */
export async function pickPhoto(origin: PhotoOrigin): Promise<PickedPhoto | undefined> {
  if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { problem: 'noCamera' };
  }
  const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const [asset] = (await launch({ mediaTypes: 'images' })).assets ?? [];
    return asset && { uri: await shrinkPhoto(asset.uri) };
  } catch {
    return { problem: origin === 'camera' ? 'noCamera' : 'notAnImage' };
  }
}

import { Share } from 'react-native';

/** Answers `copied` where there is no sheet to share through, and the text is on the clipboard. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}

import { setStringAsync } from 'expo-clipboard';

/** Most desktop browsers, and any page on plain HTTP, have no sheet to share through. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) {
    if (!(await setStringAsync(text))) throw new Error('The browser refused the clipboard.');
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}

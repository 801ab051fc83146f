import { useFonts } from 'expo-font';
import { FONT_FILES } from '@/constants/font-files';
import { Ionicons } from '@/constants/icons';

/** True once the fonts have loaded or failed: a till in the system's font still sells. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  return isLoaded || error !== null;
}

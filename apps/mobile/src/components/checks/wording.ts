import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui';
import type { Format } from '@/language/format';
import type { useAppNavigation } from '@/navigation/hooks';

export interface Words {
  t: TFunction;
  format: Format;
  memberName(memberId: string): string;
}

export type Navigation = ReturnType<typeof useAppNavigation>;

/** How a kind of entry is shown. Its `title`, `advice` and `fix` are under `checks.kinds`. */
export interface Wording<Entry> {
  icon: IconName;
  name(check: Entry, words: Words): string;
  detail(check: Entry, words: Words): string;
  /** Opens the screen on which it is put right. */
  fix(check: Entry, navigation: Navigation): void;
}

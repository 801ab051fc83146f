import { createContext, type ReactNode } from 'react';

/** What every signed-in screen shows besides its own content. */
interface Shell {
  userName?: string;
  /** In the header. */
  badge?: ReactNode;
  /** Under the header. */
  banners?: ReactNode;
}

export const ShellContext = createContext<Shell>({});

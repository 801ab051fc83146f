import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium named by `CHROMIUM_PATH`, or else the one on PATH. */
export function chromiumOptions(args: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');
  return { executablePath, args: ['--disable-quic', '--disable-gpu', ...args] };
}

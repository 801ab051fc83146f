import type { Locator, Page } from '@playwright/test';

// The app tells these from slower input by each event's own time. That is given here, since a busy
// machine sends the events further apart than any scanner or thumb would.

const KEY_SECONDS = 0.002;
const TAP_SECONDS = 0.09;

/** Types each code and an Enter as a scanner does, without waiting for the page. */
export async function scan(page: Page, ...codes: string[]) {
  const devTools = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const keys = codes.flatMap((code) => [
    ...[...code].map((key) => ({ key, text: key })),
    { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 },
  ]);
  await Promise.all(
    keys.map((key, index) =>
      devTools.send('Input.dispatchKeyEvent', {
        type: 'keyDown',
        ...key,
        timestamp: start + index * KEY_SECONDS,
      }),
    ),
  );
}

/** The second tap lands on whatever the first has put under the finger. */
export async function doubleTap(control: Locator) {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const devTools = await control.page().context().newCDPSession(control.page());
  const place = { x: x + width / 2, y: y + height / 2, button: 'left' } as const;
  const start = Date.now() / 1000;
  for (const clickCount of [1, 2]) {
    const timestamp = start + (clickCount - 1) * TAP_SECONDS;
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await devTools.send('Input.dispatchMouseEvent', { type, ...place, clickCount, timestamp });
    }
    await control.page().evaluate(() => new Promise(requestAnimationFrame));
  }
}

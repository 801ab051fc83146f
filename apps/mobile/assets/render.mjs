// Draws the PNG icons from mark.svg: `node apps/mobile/assets/render.mjs /path/to/chromium`
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const { light } = JSON.parse(readFileSync(beside('../src/constants/colors.json'), 'utf8'));
const mark = `url(data:image/svg+xml;base64,${readFileSync(beside('mark.svg'), 'base64')}) center`;
const gradient = `linear-gradient(135deg, ${light.primary}, ${light['accent-ink']})`;

// A launcher may cut a web app's icon to a circle, so its mark is smaller.
const webIcon = (size) => ({ size, css: `background: ${mark} / 110%, ${gradient}` });

const PICTURES = {
  '../public/icon-192.png': webIcon(192),
  '../public/icon-512.png': webIcon(512),
  'icon.png': { size: 1024, css: `background: ${mark} / 135%, ${gradient}` },
  'icon-background.png': { size: 432, css: `background: ${gradient}` },
  'mark.png': { size: 432, css: `background: ${mark} / 100%` },
  'splash.png': { size: 384, css: `background: ${mark} / 135%, ${gradient}; border-radius: 26%` },
};

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const [name, { size, css }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<div style="position: fixed; inset: 0; ${css}"></div>`);
  await page.screenshot({ path: beside(name), omitBackground: true });
}
await browser.close();

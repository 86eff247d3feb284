import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const names = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = names.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)));
  const found = CHROMIUM_PATH || onPath.find(existsSync);
  if (!found)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.');
  return found;
}

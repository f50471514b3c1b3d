import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HASH = '0123456789abcdef0123456789abcdef';

export const SCRIPT_PATH = `/_expo/static/js/web/main-${HASH}.js`;
export const FONT_PATH = `/assets/__node_modules/@scope/font.${HASH}.ttf`;
export const IMAGE_PATH = `/assets/icon.${HASH}@2x.png`;
export const WEB_APP_FILES = {
  '/index.html': '<!doctype html><html><head><title>App</title></head><body>App page</body></html>',
  '/favicon.ico': 'icon',
  '/service-worker.js': 'self.skipWaiting();',
  [SCRIPT_PATH]: 'console.log("script");\n'.repeat(5000),
  [FONT_PATH]: 'font'.repeat(5000),
  [IMAGE_PATH]: 'image'.repeat(5000),
};

/** Writes a directory with the layout of Expo's web export, beside a file that must stay private. */
export async function createWebAppFixture() {
  const parentDirectory = await mkdtemp(path.join(tmpdir(), 'vanity-web-app-'));
  const directory = path.join(parentDirectory, 'dist');
  for (const [filePath, content] of Object.entries(WEB_APP_FILES)) {
    await mkdir(path.dirname(directory + filePath), { recursive: true });
    await writeFile(directory + filePath, content);
  }
  await writeFile(path.join(parentDirectory, 'private.txt'), 'private');
  return { directory, remove: () => rm(parentDirectory, { recursive: true }) };
}

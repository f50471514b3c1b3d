import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const pathCandidates = PATH.split(path.delimiter).flatMap((directory) =>
    COMMAND_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    CHROMIUM_PATH ?? [...pathCandidates, ...MACOS_PATHS].find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

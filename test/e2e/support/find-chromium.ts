import fs from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env as Record<string, string | undefined>;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : CHROMIUM_NAMES.flatMap((name) =>
        PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => fs.existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error('Chromium was not found. Install it on PATH, or set CHROMIUM_PATH to it.');
  }
  return executablePath;
}

import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('No Chromium on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update'],
};

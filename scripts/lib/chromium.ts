import { chromium, type Browser } from 'playwright-core';
import { findProgram } from './run';

export function chromiumPath(): string {
  const path = process.env.CHROMIUM ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);
  if (!path)
    throw new Error(
      'This needs Chromium: install it (apt-get install chromium), or set CHROMIUM to its path.',
    );
  return path;
}

export const launchChromium = (): Promise<Browser> =>
  chromium.launch({ executablePath: chromiumPath(), args: ['--disable-gpu', '--disable-quic'] });

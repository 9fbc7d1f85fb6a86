import { expect, test } from 'vitest';
import { layoutFaults, setTextSize } from './support/layout';
import { useStage } from './support/stage';
import { lengthenNames, LONG_CHAIN_NAME, regular, tour } from './support/tour';

const { server, open } = await useStage({ demo: true, env: { CHAIN_NAME: LONG_CHAIN_NAME } });
await lengthenNames(server);

test.each(['ja', 'en'] as const)(
  'in %s, long names fit every screen at 320 wide with text doubled',
  async (locale) => {
    const diner = await regular(server);
    const { storageState } = diner;
    const page = await open('/', {
      locale,
      storageState,
      viewport: { width: 320, height: 568 },
      reducedMotion: 'reduce',
    });
    await setTextSize(page, 200);
    await page.reload();
    expect(await page.evaluate(() => getComputedStyle(document.documentElement).fontSize)).toBe('32px');

    await tour(page, locale, diner, async (name) => {
      await expect.poll(() => layoutFaults(page), { message: name, timeout: 3000 }).toEqual([]);
    });
  },
);

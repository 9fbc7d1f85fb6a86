// Makes the README's picture from the demo chain, as its member.
import { join } from 'node:path';
import { colors } from '@loyalty/theme/tokens';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { DEMO_MEMBER_EMAIL } from '../apps/server/src/demo/accounts';
import { DEMO_PASSWORD, DEMO_PIN } from '../apps/server/src/demo/seed';
import { startServer } from '../apps/server/test/server';
import { signIn } from '../e2e/support/accounts';
import { button, openTab } from '../e2e/support/app';
import { SITE_DIR } from '../e2e/support/site';
import { launchChromium } from './lib/chromium';
import { ROOT } from './lib/run';

const PHONE = { width: 390, height: 780 };
const GAP = 16;
const SHINJUKU = { latitude: 35.6896, longitude: 139.7006 };

const server = await startServer({
  demo: true,
  ticking: true,
  siteDir: SITE_DIR,
  now: '2027-01-08T19:30:00+09:00',
  env: { CHAIN_NAME: '串ほたる' },
});
const browser = await launchChromium();
const shots: Buffer[] = [];

async function shoot(page: Page): Promise<void> {
  await page.waitForTimeout(1200);
  shots.push(await page.screenshot());
}

async function walk(page: Page): Promise<void> {
  await signIn(page, { email: DEMO_MEMBER_EMAIL, password: DEMO_PASSWORD });
  await page.reload();
  await button(page, '今日のルーレットを回す').waitFor();
  await shoot(page);

  server.rig(7);
  await button(page, '今日のルーレットを回す').click();
  await button(page, 'ルーレットを回す').click();
  await page.getByRole('heading', { name: '10ポイント獲得！' }).waitFor();
  await shoot(page);

  await page.goto('/draw');
  server.rig(0);
  await button(page, /^抽選する/).click();
  await button(page, 'お食事券を見る').waitFor();
  await shoot(page);

  await button(page, 'お食事券を見る').click();
  await button(page, 'お店で使う').click();
  await button(page, 'スタッフに渡す').click();
  for (const digit of DEMO_PIN) await button(page, digit).click();
  await page.getByRole('heading', { name: '使用済み' }).first().waitFor();
  await shoot(page);

  await page.goto('/');
  await openTab(page, '店舗');
  await shoot(page);
}

try {
  const device = { viewport: PHONE, locale: 'ja-JP', permissions: ['geolocation'], geolocation: SHINJUKU };
  await walk(await browser.newPage({ ...device, baseURL: server.origin }));
} finally {
  await browser.close();
  await server.stop();
}

const size = { width: shots.length * (PHONE.width + GAP) + GAP, height: PHONE.height + 2 * GAP };
await sharp({ create: { ...size, channels: 3, background: colors.accent.disabled } })
  .composite(shots.map((input, index) => ({ input, left: GAP + index * (PHONE.width + GAP), top: GAP })))
  .png({ palette: true })
  .toFile(join(ROOT, 'docs/screens.png'));

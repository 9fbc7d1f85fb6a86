import { AxeBuilder } from '@axe-core/playwright';
import type { BrowserContext, BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, afterEach, expect } from 'vitest';
import { OFFICE, type ServerOptions } from '../../apps/server/test/server';
import { useServer } from '../../apps/server/test/use-server';
import { launchChromium } from '../../scripts/lib/chromium';
import { signInToConsole } from './console';
import { SITE_DIR } from './site';

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
};

/** Runs in the page. It moves only the date, where Playwright's clock would take over timers and frames too. */
function shiftDate(aheadMs: number) {
  const realNow = Date.now;
  Date.now = () => realNow() + aheadMs;
  globalThis.Date = new Proxy(Date, {
    construct: (RealDate, args, made) => Reflect.construct(RealDate, args.length ? args : [Date.now()], made),
  });
}

/** The real server and Chromium for one test file. A test fails if a page throws. */
export async function useStage(options: ServerOptions = {}) {
  const server = await useServer({ ticking: true, siteDir: SITE_DIR, ...options });
  const browser = await launchChromium();
  const devices: BrowserContext[] = [];
  const thrown: string[] = [];

  afterEach(async () => {
    await Promise.all(devices.splice(0).map((device) => device.close()));
    expect(thrown.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  /**
   * Opens `path` on a new device with nothing stored: an English phone, unless `device` says otherwise.
   * Its clock starts at the server's time, so that no test depends on the real date.
   */
  async function open(path: string, device: BrowserContextOptions = {}) {
    const context = await browser.newContext({ ...PHONE, baseURL: server.origin, ...device });
    devices.push(context);
    context.setDefaultTimeout(20_000);
    context.on('weberror', (error) => thrown.push(String(error.error().stack)));
    await context.addInitScript(shiftDate, server.now() - Date.now());
    const page = await context.newPage();
    await page.goto(path);
    return page;
  }

  /** Opens a page of the console on a desktop, signed in. */
  async function openConsole(path: string, user = OFFICE) {
    const page = await open(`/office${path}`, { viewport: { width: 1280, height: 800 } });
    await signInToConsole(page, user);
    return page;
  }

  return { server, open, openConsole };
}

/** Waits until `text` shows. Screens under the top one stay in the page, so hidden matches are passed over. */
export const sees = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' | ')}`)).toEqual([]);
}

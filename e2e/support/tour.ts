import { playDraw } from '@loyalty/contract/draw';
import { listNews } from '@loyalty/contract/news';
import { scanReceipt } from '@loyalty/contract/receipts';
import { addFavorite, listStores } from '@loyalty/contract/stores';
import type { Page } from 'playwright-core';
import { areas } from '../../apps/mobile/lib/i18n/areas';
import { addTestReceipt } from '../../apps/server/test/receipts';
import { PIN, voucherHolder, WRONG_PIN } from '../../apps/server/test/redemptions';
import type { TestServer } from '../../apps/server/test/server';
import { signedIn } from './accounts';
import { button } from './app';

export const LONG_CHAIN_NAME = '炭火焼鳥と創作串の店 串ほたる本舗グループ';

/** Gives the demo chain long names and the largest prize that head office may set. */
export async function lengthenNames(server: TestServer) {
  await server.sql(
    `update stores set name = 'ららぽーとTOKYO-BAY船橋南館レストラン街3階店' where code = '001'`,
  );
  await server.sql(`update news set title = title || '【期間限定・数量限定】' || title`);
  await server.sql(`update quests set title = '【新春特別企画】' || title, reward_points = 10000`);
  await server.sql(
    `update voucher_templates set title = '創業五十周年記念・特選コースご招待券', face_value_yen = 100000,
       min_spend_yen = 100000 where face_value_yen = 1000`,
  );
  server.context.cache.clear();
}

/** A member of the demo chain with a long name, many points, a first prize, a receipt and a favorite. */
export async function regular(
  server: TestServer,
  { nickname = '焼き鳥が大好きな寿限無寿限無五劫の擦り切', points = 123_456 } = {},
) {
  const { token, ownerId, voucher } = await voucherHolder(server, { nickname, birthMonth: 1 });
  await server.grantPoints(ownerId, points);
  server.rig(0);
  const prize = (await server.ok(playDraw, { token })).voucher;
  const store = (await server.ok(listStores)).items.find(({ code }) => code === '001');
  await server.ok(addFavorite, { token, params: store });
  await server.ok(scanReceipt, {
    token,
    body: { code: await addTestReceipt(server, { store: '001', skewers: 290 }) },
  });
  const receiptCode = await addTestReceipt(server, { store: '001', skewers: 12 });
  const [news] = (await server.ok(listNews)).items;
  return { ...signedIn(server, { ownerId, token }), voucher, prize, store, news, receiptCode };
}

/** Goes through the screens, dialogs and sheets, as a member and then as a guest, and stops to look at each. */
export async function tour(page: Page, language: 'ja' | 'en', diner, look: (name: string) => Promise<void>) {
  const say = (text) => text[language];
  const { account, common, draw, myPage, rank, redeem, roulette, vouchers } = areas;
  const press = (text) =>
    page
      .getByRole('button', { name: say(text) })
      .last()
      .click();
  const sees = (text) =>
    page.getByText(say(text), { exact: true }).filter({ visible: true }).first().waitFor();
  const enter = async (pin: string) => {
    for (const digit of pin) await button(page, digit).click();
  };
  async function stop(name: string) {
    await page
      .locator('[role=progressbar]:not([aria-valuenow]), [aria-busy=true]')
      .filter({ visible: true })
      .first()
      .waitFor({ state: 'detached' });
    // Sheets and dialogs slide in, and lists place their rows, a few frames late.
    await page.waitForTimeout(250);
    await look(name);
  }
  /** Follows a link without loading the app again. */
  async function visit(path: string) {
    await page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await stop(path.replace(/[\da-f-]{36}/, 'id'));
  }

  await press(roulette.open);
  await stop('wheel');
  await press(roulette.spin);
  await sees(roulette.comeBack);
  await stop('wheel, spun');
  for (const path of ['/', '/news', `/news/${diner.news.id}`, '/points', '/quests', '/stores'])
    await visit(path);
  for (const path of [`/stores/${diner.store.id}`, '/draw/rules', '/privacy', '/draw']) await visit(path);
  await press(draw.play);
  await sees(draw.viewVoucher);
  await stop('prize');
  await press(common.close);

  for (const path of ['/vouchers', `/vouchers/${diner.prize.id}`]) await visit(path);
  await press(vouchers.use);
  await page.waitForTimeout(500);
  await stop('which branch');
  await press(redeem.handOver);
  await enter(WRONG_PIN);
  await sees(redeem.wrongPin);
  await stop('wrong PIN');
  await enter(PIN);
  await sees(redeem.takeOff);
  await stop('stamp');
  await press(redeem.done);
  await stop('used voucher');

  for (const path of ['/rank', '/rank/scan']) await visit(path);
  await page.getByLabel(say(rank.code)).fill(diner.receiptCode);
  await press(rank.add);
  await sees(rank.grew);
  await stop('grown');

  for (const path of ['/my-page/profile', '/my-page/password', '/my-page']) await visit(path);
  await press(myPage.delete);
  await stop('delete?');
  await press(common.cancel);
  await press(myPage.signOut);
  await stop('sign out?');
  await press(myPage.signOut);
  await sees(myPage.inviteTitle);

  for (const path of ['/quests', '/rank', '/my-page', '/sign-in?reason=voucher']) await visit(path);
  await press(account.next);
  await stop('register, errors');
  await press(account.toSignIn);
  await stop('sign in');
  await press(account.forgot);
  await stop('reset');
}

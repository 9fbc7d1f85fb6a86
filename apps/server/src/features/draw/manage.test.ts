import { randomUUID } from 'node:crypto';
import { getDraw, playDraw } from '@loyalty/contract/draw';
import {
  addPrize,
  addTemplate,
  editPrize,
  editTemplate,
  getOfficeDraw,
  listTemplates,
  removePrize,
  setDrawPaused,
} from '@loyalty/contract/office/draw';
import { getVoucher } from '@loyalty/contract/vouchers';
import { expect, test } from 'vitest';
import { tally } from '../../../test/client';
import { useServer } from '../../../test/use-server';

const server = await useServer();
const token = await server.officeToken();
const terms = { title: '串1本券', faceValueYen: 180, validDays: 14, minSpendYen: 1000 };

const prizesOf = async (tier) =>
  (await server.ok(getOfficeDraw, { token })).prizes.filter((prize) => prize.tier === tier);

test('a play costs ¥153 at first, and a daily player ¥1,664 a month', async () => {
  const { yenPerPlay, yenPerMonth } = await server.ok(getOfficeDraw, { token });
  expect([yenPerPlay, Math.round(yenPerMonth)]).toEqual([153, 1664]);
});

test('pausing stops plays and takes no points', async () => {
  const guest = await server.guest({ points: 10 });
  await server.ok(setDrawPaused, { token, body: { paused: true } });
  expect((await server.call(playDraw, guest)).body.code).toBe('DRAW_PAUSED');
  await server.ok(setDrawPaused, { token, body: { paused: false } });
  expect((await server.ok(playDraw, guest)).pointBalance).toBe(0);
});

test("a new prize shares its tier's odds by weight, and a voucher won keeps its terms", async () => {
  const template = await server.ok(addTemplate, { token, body: terms });
  await server.ok(addPrize, { token, body: { tier: 4, voucherTemplateId: template.id, weight: 3 } });
  expect((await server.ok(getDraw)).tiers[3].prizes.map(({ percent }) => percent)).toEqual([52.5, 17.5]);
  expect((await server.ok(getOfficeDraw, { token })).yenPerPlay).toBe(195);

  const guest = await server.guest({ points: 10 });
  server.rig(99, 0);
  const { voucher } = await server.ok(playDraw, guest);
  await server.ok(editTemplate, { token, params: template, body: { ...terms, faceValueYen: 150 } });
  expect(await server.ok(getVoucher, { ...guest, params: voucher })).toMatchObject({ faceValueYen: 180 });
  expect((await server.ok(getDraw)).tiers[3].prizes[0].faceValueYen).toBe(150);
});

test('no tier is left empty: not by a move, a removal, or two removals at once', async () => {
  const [only] = await prizesOf(1);
  const body = { tier: 2, voucherTemplateId: only.templateId, weight: 1 };
  expect((await server.call(editPrize, { token, params: only, body })).body.code).toBe('TIER_EMPTY');
  expect((await server.call(removePrize, { token, params: only })).body.code).toBe('TIER_EMPTY');
  expect(await prizesOf(1)).toEqual([only]);

  const removals = (await prizesOf(4)).map((params) => server.call(removePrize, { token, params }));
  expect(tally(await Promise.all(removals))).toEqual({ ok: 1, TIER_EMPTY: 1 });
});

test('bad prizes and templates are refused, and leave no record', async () => {
  const before = await server.sql('table changes');
  const gift = (await server.ok(listTemplates, { token })).items.find((template) => template.gift);
  for (const voucherTemplateId of [gift.id, randomUUID()])
    expect(
      (await server.call(addPrize, { token, body: { tier: 1, voucherTemplateId, weight: 1 } })).status,
    ).toBe(404);
  for (const fault of [{ faceValueYen: 0 }, { faceValueYen: 2 ** 31 }, { validDays: 0.5 }, { title: ' ' }])
    expect((await server.call(addTemplate, { token, body: { ...terms, ...fault } })).status).toBe(400);
  expect((await server.call(editTemplate, { token, params: { id: randomUUID() }, body: terms })).status).toBe(
    404,
  );
  expect(await server.sql('table changes')).toEqual(before);
});

import { randomInt } from 'node:crypto';
import { addQuest } from '@loyalty/contract/office/quests';
import { DAY_MS, toIso } from '@loyalty/rules/jst';
import { takeBatch } from '../src/features/tills/batch';
import type { TestServer } from './server';
import { addTestStore } from './stores';

export const newReceiptCode = () => `${randomInt(1e7, 1e8)}${randomInt(1e6, 1e7)}1`;

/** A receipt as a till reports it, by default just now and from a new branch. Gives its code. */
export async function addTestReceipt(
  server: TestServer,
  { store = '', skewers = 6, visitedAt = server.now() } = {},
) {
  const code = newReceiptCode();
  const receipt = {
    code,
    store: store || (await addTestStore(server)).code,
    skewers,
    visitedAt: toIso(visitedAt),
  };
  await takeBatch(server.context, [receipt], server.now());
  return code;
}

/** By default "spin on 3 days" for 5 points, from now for a week. */
export async function addTestQuest(server: TestServer, fields = {}) {
  const period = { startsAt: toIso(server.now()), endsAt: toIso(server.now() + 7 * DAY_MS) };
  const body = {
    title: 'Spin 3 days',
    conditionType: 'spinDays',
    target: 3,
    rewardPoints: 5,
    ...period,
    ...fields,
  };
  return server.ok(addQuest, { token: await server.officeToken(), body });
}

import { id as uuid, type Page } from '@loyalty/contract/fields';
import type { Voucher } from '@loyalty/contract/vouchers';
import { toIso } from '@loyalty/rules/jst';
import { voucherStateAt } from '@loyalty/rules/voucher';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { readCursor, toPage } from '../../platform/cursor';
import type { Statement } from '../../platform/database/database';

const PAGE_SIZE = 100;

const COLUMNS = `
  id, template_id as "templateId", title, face_value_yen as "faceValueYen", min_spend_yen as "minSpendYen",
  source, state, issued_at as "issuedAt", expires_at as "expiresAt", used_at as "usedAt",
  used_store_id as "usedStoreId", confirmation_number as "confirmationNumber",
  (select name from stores where stores.id = used_store_id) as "usedStoreName"`;

const ONE: Statement = {
  name: 'voucher',
  text: `select ${COLUMNS} from vouchers where id = $2 and owner_id = $1`,
};

// Usable vouchers by soonest expiry, and then the rest by when they ended, latest first.
const PAGE: Statement = {
  name: 'voucher-page',
  text: `
    select ${COLUMNS}, ended, rank
    from vouchers,
      lateral (select (state <> 'usable' or expires_at <= $2)::int as ended) e,
      lateral (select (extract(epoch from coalesce(used_at, expires_at)) * 1000)::bigint * (1 - 2 * ended) as rank) r
    where owner_id = $1 and (ended, rank, id) > ($3::bigint, $4::bigint, $5::uuid)
    order by ended, rank, id
    limit ${PAGE_SIZE + 1}`,
};

const position = z.tuple([z.int(), z.int(), uuid]);
const START: z.output<typeof position> = [-1, 0, '00000000-0000-0000-0000-000000000000'];

const asOf = (voucher: Voucher, now: number): Voucher => ({
  ...voucher,
  state: voucherStateAt(voucher, now),
});

export async function findVoucher(
  context: Context,
  ownerId: string,
  id: string,
  now: number,
): Promise<Voucher | undefined> {
  const [voucher] = await context.run<Voucher>(ONE, [ownerId, id]);
  return voucher && asOf(voucher, now);
}

export async function voucherPage(
  context: Context,
  ownerId: string,
  now: number,
  cursor?: string,
): Promise<Page<Voucher>> {
  const after = readCursor(cursor, position) ?? START;
  const rows = await context.run<Voucher & { ended: number; rank: number }>(PAGE, [
    ownerId,
    toIso(now),
    ...after,
  ]);
  const { items, next } = toPage(rows, PAGE_SIZE, ({ ended, rank, id }) => [ended, rank, id]);
  return { items: items.map((voucher) => asOf(voucher, now)), next };
}

import { RENEWED_TOKEN_HEADER, type Call } from '@loyalty/contract/call';
import { DAY_MS, HOUR_MS } from '@loyalty/rules/jst';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Author } from '../changes';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { confirmOwner, findStaff, findTill, type Owner, type Staff, type Till } from '../sessions';

/** What a handler learns of its caller, by the call's `access`. */
export interface Callers {
  public: object;
  owner: { owner: Owner };
  member: { owner: Owner };
  office: { staff: Staff; author: Author };
  staff: { staff: Staff; author: Author };
  till: { till: Till };
}

/** Refuses anyone whom the call's `access` does not name. It runs before the body is read. */
export async function identifyCaller(
  context: Context,
  call: Call,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Callers[keyof Callers]> {
  const { now } = request;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('UNAUTHORIZED');

  if (call.access === 'till') {
    const till = await findTill(context, token);
    if (!till) throw new Refusal('UNAUTHORIZED');
    return { till };
  }

  const bearer = context.tokens.verify(token, now);
  if (!bearer) throw new Refusal('UNAUTHORIZED');
  const isForStaff = call.access === 'office' || call.access === 'staff';
  if (isForStaff !== (bearer.role === 'staff')) throw new Refusal('FORBIDDEN');

  if (isForStaff) {
    const staff = await findStaff(context, bearer);
    if (!staff) throw new Refusal('UNAUTHORIZED');
    if (call.access === 'office' && staff.storeId) throw new Refusal('FORBIDDEN');
    // A branch's day sheet stays open for days, and must not ask for a password in the middle of service.
    if (staff.storeId && now - bearer.issuedAt > HOUR_MS)
      reply.header(RENEWED_TOKEN_HEADER, context.tokens.sign(bearer, now));
    return { staff, author: { actor: staff.email, now } };
  }

  const owner = { ownerId: bearer.id, tokenEpoch: bearer.epoch, isMember: bearer.role === 'member' };
  if (call.access === 'member' && !owner.isMember) throw new Refusal('MEMBERS_ONLY');
  // A keyed call is an owner write, whose one statement checks the session too.
  if (call.keyed) return { owner };
  await confirmOwner(context, owner);
  if (now - bearer.issuedAt > DAY_MS) reply.header(RENEWED_TOKEN_HEADER, context.tokens.sign(bearer, now));
  return { owner };
}

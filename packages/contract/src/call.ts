import type { z } from 'zod';
import type { RefusalCode } from './refusals';

/**
 * Who may make a call. `owner` is a guest or a member; `staff` is head office or a branch sign-in,
 * which sees only its own branch; `till` is a till key.
 */
type Access = 'public' | 'owner' | 'member' | 'office' | 'staff' | 'till';

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file's bytes, in place of JSON. */
  upload?: { types: readonly string[]; maxBytes: number };
  reply?: z.ZodType;
  /** The reply is a file of this type, in place of JSON. */
  download?: string;
  /** Beyond those that any call can give. */
  refusals?: readonly RefusalCode[];
  /** Takes an `Idempotency-Key` header. */
  keyed?: true;
}

export const defineCall = <const C extends Call>(call: C): C => call;

type Part<C, Name extends string> =
  C extends Record<Name, infer Schema extends z.ZodType> ? Record<Name, z.input<Schema>> : unknown;

/** What a client passes to make the call. */
export type CallInput<C extends Call> = Part<C, 'params'> & Part<C, 'query'> & Part<C, 'body'>;

export type CallReply<C extends Call> = C extends { reply: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : unknown;

export const KEY_HEADER = 'idempotency-key';
/** Carries a fresh token on a reply to one that is over a day old, or an hour for a branch sign-in. */
export const RENEWED_TOKEN_HEADER = 'renewed-token';

/** The address of a call, from the origin. Query values that are null or undefined are left out. */
export function callUrl(call: Call, input: { params?: unknown; query?: unknown } = {}): string {
  const params = (input.params ?? {}) as Record<string, string>;
  const path = call.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return `/api${path}${query && `?${query}`}`;
}

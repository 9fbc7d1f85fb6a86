import {
  type Call,
  type CallInput,
  type CallReply,
  callUrl,
  KEY_HEADER,
  RENEWED_TOKEN_HEADER,
} from '@loyalty/contract/call';
import type { RefusalBody, RefusalCode } from '@loyalty/contract/refusals';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

/** The server answered, and said no. Any other error means that no answer came. */
export class Refused extends Error {
  constructor(readonly body: RefusalBody) {
    super(body.message);
  }
}

export const isRefusal = (error: unknown, code: RefusalCode): error is Refused =>
  error instanceof Refused && error.body.code === code;

export interface Extras {
  /** The body of an upload. Its `type` is sent as the Content-Type. */
  file?: Blob;
  /** The Idempotency-Key. */
  key?: string;
  /** Sent in place of the session's token. */
  token?: string;
}

export type Input<C extends Call> = CallInput<C> & Extras;

interface Session {
  token: () => string | null;
  /** Given a renewed token, or null once the server no longer accepts the old one. */
  replaceToken: (token: string | null) => void;
}

let session: Session | undefined;

export function signCallsWith(source: Session): void {
  session = source;
}

type AnyInput = Extras & { params?: unknown; query?: unknown; body?: unknown };

async function request(call: Call, input: AnyInput): Promise<Response> {
  const sessionToken = call.access === 'public' || input.token ? null : session?.token();
  const token = input.token ?? sessionToken;
  const json = input.body === undefined ? undefined : JSON.stringify(input.body);
  const response = await fetch(callUrl(call, input), {
    method: call.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json && { 'content-type': 'application/json' }),
      ...(input.key && { [KEY_HEADER]: input.key }),
    },
    body: input.file ?? json,
    signal: AbortSignal.timeout(call.upload || call.download ? FILE_TIMEOUT_MS : TIMEOUT_MS),
  });

  // A reply that arrives after sign-out must not touch the next person's session.
  const isCurrent = (): boolean => Boolean(sessionToken) && sessionToken === session?.token();
  const renewed = response.headers.get(RENEWED_TOKEN_HEADER);
  if (renewed && isCurrent()) session?.replaceToken(renewed);
  if (response.ok) return response;

  const refusal = new Refused(await response.json());
  if (refusal.body.code === 'UNAUTHORIZED' && isCurrent()) session?.replaceToken(null);
  throw refusal;
}

export async function send<C extends Call>(call: C, input: Input<C>): Promise<CallReply<C>> {
  return (await request(call, input)).json();
}

function saveFile(file: Blob, name: string): void {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: name,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), FILE_TIMEOUT_MS);
}

export const fetchFile = async <C extends Call>(call: C, input: Input<C>): Promise<Blob> =>
  (await request(call, input)).blob();

/** A plain link cannot carry the token, so the file is fetched and then handed to the browser. */
export async function download<C extends Call>(call: C, input: Input<C>, name: string): Promise<void> {
  saveFile(await fetchFile(call, input), name);
}

import { callUrl, KEY_HEADER, type Call } from '@loyalty/contract/call';

export interface Sent {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  /** With `type`, for a call that takes a file. */
  file?: Uint8Array | string;
  type?: string;
  token?: string;
  key?: string;
  headers?: Record<string, string>;
}

export function headersOf({
  body,
  file,
  type = 'text/csv',
  token,
  key,
  headers,
}: Sent): Record<string, string> {
  return {
    ...(body !== undefined && { 'content-type': 'application/json' }),
    ...(file !== undefined && { 'content-type': type }),
    ...(token && { authorization: `Bearer ${token}` }),
    ...(key && { [KEY_HEADER]: key }),
    ...headers,
  };
}

/** Makes a call of the contract over real HTTP. `body` is the JSON, or the text of any other reply. */
export async function send(origin: string, call: Call, sent: Sent = {}) {
  const response = await fetch(origin + callUrl(call, sent), {
    method: call.method,
    headers: headersOf(sent),
    body: sent.file ?? JSON.stringify(sent.body),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('json');
  const text = bytes.toString();
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: isJson ? JSON.parse(text) : text,
  };
}

/** How many replies succeeded (`ok`), and how many got each refusal. */
export function tally(replies: { status: number; body: { code?: string } }[]) {
  const counts: Record<string, number> = {};
  for (const { status, body } of replies) {
    const outcome = status === 200 ? 'ok' : (body.code ?? String(status));
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export const atOnce = <Result>(count: number, make: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

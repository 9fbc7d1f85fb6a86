import { callUrl, KEY_HEADER, RENEWED_TOKEN_HEADER, type Call, type CallReply } from '@loyalty/contract/call';
import type { RefusalBody } from '@loyalty/contract/refusals';
import axios, { type AxiosError } from 'axios';
import { serverOrigin } from '@/lib/env';
import { Refusal } from './Refusal';

export const TIMEOUT_MS = 15_000;

export class Timeout extends Error {}

const http = axios.create({ validateStatus: null });

interface Sending {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  token?: string;
  key?: string;
  /** By `Date.now()`. A request that first needs a token shares one deadline between its steps. */
  deadline: number;
}

export async function send<C extends Call>(
  call: C,
  { token, key, body, deadline, ...address }: Sending,
): Promise<{ reply: CallReply<C>; renewedToken?: string }> {
  const { status, data, headers } = await http
    .request<unknown>({
      method: call.method,
      url: serverOrigin() + callUrl(call, address),
      data: body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        [KEY_HEADER]: key,
        'Content-Type': body === undefined ? false : 'application/json',
      },
      timeout: Math.max(1, deadline - Date.now()),
    })
    .catch((error: AxiosError) => {
      // axios's own error holds the token and the body, and a failed query is saved to disk with its error.
      throw error.code === 'ECONNABORTED' ? new Timeout(error.message) : new Error(error.message);
    });
  // A proxy's error page or a Wi-Fi sign-in page is not the server's answer, whatever its status.
  const isJson = typeof data === 'object' && data !== null;
  if (isJson && status < 300) {
    return { reply: data as CallReply<C>, renewedToken: headers[RENEWED_TOKEN_HEADER] };
  }
  if (isJson && status < 500 && 'code' in data) throw new Refusal(data as RefusalBody);
  throw new Error(`${call.method} ${call.path} answered ${status}`);
}

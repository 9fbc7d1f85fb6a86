import type { Readable } from 'node:stream';
import { KEY_HEADER, type Call } from '@loyalty/contract/call';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import { scaledMax, type Rate } from '../limits';
import { Refusal } from '../refusal';
import { identifyCaller, type Callers } from './access';
import { PreparedJson } from './prepared-json';

declare module 'fastify' {
  interface FastifyRequest {
    now: number;
    caller: object | null;
  }
  interface FastifyContextConfig {
    call?: Call;
  }
}

type Parsed<C, Name extends string> =
  C extends Record<Name, infer Schema extends z.ZodType> ? z.output<Schema> : never;

type Incoming<C extends Call> = Callers[C['access']] & {
  params: Parsed<C, 'params'>;
  query: Parsed<C, 'query'>;
  body: C extends { upload: object } ? Buffer : Parsed<C, 'body'>;
  key: string | null;
  now: number;
  /** For what the fields above leave out: the caller's address, or a download's headers. */
  request: FastifyRequest;
  reply: FastifyReply;
};

type Outgoing<C extends Call> = C extends { download: string }
  ? Buffer | string | Readable
  : Parsed<C, 'reply'> | PreparedJson<Parsed<C, 'reply'>>;

interface RouteOptions {
  /** Replaces the general limit on one address. Each process counts for itself. */
  perAddress?: Rate;
}

export interface Api {
  /** Serves a call of the contract, which supplies its path, access and validation. */
  on<C extends Call>(
    call: C,
    handle: (incoming: Incoming<C>) => Promise<Outgoing<C>>,
    options?: RouteOptions,
  ): void;
}

function readKey(request: FastifyRequest): string | null {
  const key = request.headers[KEY_HEADER];
  if (key === undefined) return null;
  if (typeof key === 'string' && /^[\x20-\x7e]{1,200}$/.test(key)) return key;
  throw new Refusal('INVALID_INPUT', { message: 'Idempotency-Key: use 1 to 200 printable ASCII characters' });
}

const schemaOf = ({ params, query, body, reply }: Call): FastifySchema => ({
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && { body }),
  // Serialising through the schema drops any field that the contract does not name.
  ...(reply && { response: { 200: reply } }),
});

export function createApi(app: FastifyInstance, context: Context): Api {
  app.decorateRequest('now', 0);
  app.decorateRequest('caller', null);

  return {
    on(call, handle, { perAddress } = {}) {
      const rateLimit = perAddress && {
        max: scaledMax(context.settings, perAddress),
        timeWindow: perAddress.windowMs,
      };
      app.route({
        method: call.method,
        url: `/api${call.path}`,
        schema: schemaOf(call),
        bodyLimit: call.upload?.maxBytes,
        config: { call, rateLimit },
        // After the rate limit, so that wrong tokens count towards it, and before the body is read.
        preParsing(request, reply, _payload, done) {
          request.now = context.clock();
          if (call.access === 'public') return done();
          identifyCaller(context, call, request, reply).then((caller) => {
            request.caller = caller;
            done();
          }, done);
        },
        async handler(request, reply) {
          const { caller, params, query, now } = request;
          const body = call.upload ? (request.body ?? Buffer.alloc(0)) : request.body;
          const key = call.keyed ? readKey(request) : null;
          const incoming = { params, query, body, key, now, request, reply, ...caller };
          const result: unknown = await handle(incoming as Incoming<typeof call>);
          if (call.download) reply.type(call.download);
          return result instanceof PreparedJson ? result.bodyFor(request, reply) : result;
        },
      });
    },
  };
}

import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@loyalty/rules/jst';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { rateLimited, scaledMax, type Rate } from '../limits';
import { parseBodies } from './bodies';
import { answerError } from './errors';
import { sendSecurityHeaders } from './security-headers';

// A mobile carrier puts thousands of phones behind one address.
const GENERAL_RATE: Rate = { max: 12_000, windowMs: MINUTE_MS };
const MAX_JSON_BYTES = 256 * 1024;

/** Fastify with everything that is the same for every call, and no routes yet. */
export async function createServer({ settings, log }: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    childLoggerFactory: (logger) => logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: answerError,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  parseBodies(app);
  sendSecurityHeaders(app);

  await app.register(rateLimit, {
    max: scaledMax(settings, GENERAL_RATE),
    timeWindow: GENERAL_RATE.windowMs,
    cache: 50_000,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { ttl }) => rateLimited(ttl),
  });

  // The route's pattern, never the address asked for, which may hold a booking's link or a search.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
  return app;
}

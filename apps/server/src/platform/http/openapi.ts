import swagger from '@fastify/swagger';
import type { Call } from '@loyalty/contract/call';
import { REFUSALS } from '@loyalty/contract/refusals';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const refusal = z.looseObject({ code: z.string(), message: z.string() });
const file = z.string().meta({ format: 'binary' });
const keyHeader = z.object({ 'Idempotency-Key': z.string().max(200).optional() });

/** What the document says of a call beyond the schemas that the server checks. */
function documented(call: Call, schema: FastifySchema): FastifySchema {
  const refusals = (call.refusals ?? []).map((code) => `${code} (${REFUSALS[code][0]})`);
  return {
    ...schema,
    summary: call.summary,
    tags: [call.access],
    security: call.access === 'public' ? [] : [{ bearer: [] }],
    ...(call.keyed && { headers: keyHeader }),
    ...(call.upload && { consumes: call.upload.types, body: file }),
    ...(call.download && { produces: [call.download] }),
    response: { 200: call.reply ?? file, '4xx': refusal.describe(['A refusal', ...refusals].join('; ')) },
  };
}

/** Serves the OpenAPI document of every call that is added afterwards, each tagged with who may make it. */
export async function serveOpenApi(app: FastifyInstance, title: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title, version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const call = route.route.config?.call;
      if (!call) return { url: route.url, schema: { hide: true } };
      return jsonSchemaTransform({ ...route, schema: documented(call, route.schema) });
    },
  });
  app.get('/api/openapi.json', () => app.swagger());
}

import type { FastifyInstance } from 'fastify';
import { FEATURES } from './features/all';
import type { Context } from './platform/context';
import { createApi } from './platform/http/api';
import { serveOpenApi } from './platform/http/openapi';
import { createServer } from './platform/http/server';
import { serveSite } from './platform/http/site';

/** The whole HTTP application, not yet listening. With no `siteDir` it serves the API alone. */
export async function buildApp(context: Context, siteDir: string | null): Promise<FastifyInstance> {
  const app = await createServer(context);
  await serveOpenApi(app, `${context.settings.CHAIN_NAME} loyalty API`);
  const api = createApi(app, context);
  for (const feature of FEATURES) feature.routes(api, context);
  await serveSite(app, siteDir);
  return app;
}

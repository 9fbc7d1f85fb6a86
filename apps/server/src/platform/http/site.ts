import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

export const WEB_PAGE = /^\/(office|book|account)(?:[/?]|$)/;
const NOT_A_PAGE = /^\/(api|pages|assets|_expo)(?:[/?]|$)/;
// The bundlers put a hash of the content in these files' names.
const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;

/** Serves a build: the app's web export at `/`, and the web pages from `pages/` inside it. */
export async function serveSite(app: FastifyInstance, siteDir: string | null): Promise<void> {
  if (siteDir) {
    await app.register(fastifyStatic, {
      root: siteDir,
      wildcard: false,
      index: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => {
        reply.header(
          'cache-control',
          HASHED_FILE.test(path.slice(siteDir.length)) ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    if (!siteDir || !isRead || NOT_A_PAGE.test(request.url)) throw new Refusal('NOT_FOUND');
    const page = WEB_PAGE.exec(request.url)?.[1];
    return reply.sendFile(page ? join('pages', `${page}.html`) : 'index.html');
  });
}

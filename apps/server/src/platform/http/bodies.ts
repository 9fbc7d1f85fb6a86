import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

/** JSON, or the bytes of a file where the call takes one. An empty body is no body, whatever its type. */
export function parseBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) => {
    const type = request.headers['content-type']?.split(';')[0]?.trim().toLowerCase() ?? '';
    const { upload } = request.routeOptions.config.call ?? {};
    const accepted = upload?.types ?? ['application/json'];
    if (body.length === 0) done(null, undefined);
    else if (!accepted.includes(type))
      done(new Refusal('UNSUPPORTED_TYPE', { message: `Send ${accepted.join(' or ')}.` }));
    else if (upload) done(null, body);
    else void parseJson(request, body.toString(), done);
  });
}

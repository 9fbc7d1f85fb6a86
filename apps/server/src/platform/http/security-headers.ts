import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

// Data that no browser renders needs only these, and each further header slows the busiest calls.
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

const protectPage = helmet({
  contentSecurityPolicy: {
    directives: { imgSrc: ["'self'", 'data:', 'blob:', 'https:'], upgradeInsecureRequests: null },
  },
});

export function sendSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (!request.url.startsWith('/api/')) return protectPage(request.raw, reply.raw, () => done());
    reply.headers(API_HEADERS);
    done();
  });
}

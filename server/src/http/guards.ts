import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { tooMany } from './errors';

/** Fastify's own plugin for these would work the policy out again for every request. */
export function addSecurityHeaders(app: FastifyInstance): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        // A file that the user picked is read back through one of these.
        connectSrc: ["'self'", 'blob:', 'data:'],
        // It would break a server that is reached by plain HTTP on the institute's own network.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}

/** Counts by address, in this server's memory, before a request costs any query. */
export async function limitRequestRate(api: FastifyInstance, perMinute: number): Promise<void> {
  await api.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: '1 minute',
    allowList: (request) => request.routeOptions.url === '/api/health',
    errorResponseBuilder: (_request, { after }) =>
      tooMany(`Too many requests. Try again in ${after}.`),
  });
  api.addHook('onRequest', api.rateLimit());
}

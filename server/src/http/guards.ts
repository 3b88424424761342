import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { tooMany } from './errors';

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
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

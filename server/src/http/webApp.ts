import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';

/** The build puts a hash of the content in these files' names. */
const NEVER_CHANGES = /^\/(_expo|assets)\//;

/** Serves the web build, with its page for every address that is a screen of the app. */
export async function serveWebApp(app: FastifyInstance, folder: string | undefined): Promise<void> {
  if (folder) {
    await app.register(fastifyStatic, {
      root: resolve(folder),
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply) => {
        const forever = NEVER_CHANGES.test(reply.request.url);
        reply.header('cache-control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler(({ method, url }, reply) => {
    const isScreen = !url.startsWith('/api/') && !NEVER_CHANGES.test(url);
    if (!folder || !isScreen || !['GET', 'HEAD'].includes(method)) throw notFound('route');
    return reply.sendFile('index.html');
  });
}

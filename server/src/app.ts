import cors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { SERVER_TIME_HEADER } from '@fees/core/api/common';
import { answerError, notFound } from './http/errors';
import { registerRoutes } from './http/register';
import type { Route } from './http/route';
import type { Services } from './services';

export async function buildApp(
  services: Services,
  routes: readonly Route[],
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);

  // Many clients name JSON as the type of a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, {}) : void parseJson(request, body, done)),
  );
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  // Sign-in is by bearer token, never by cookie, so any origin may ask.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
  });
  await app.register(async (api) => {
    api.addHook('onSend', async (_request, reply) => {
      void reply
        .header(SERVER_TIME_HEADER, services.clock.now())
        .header('cache-control', 'no-store');
    });
    registerRoutes(api, services, routes);
  });

  const { WEB_DIR } = services.config;
  if (WEB_DIR) await app.register(fastifyStatic, { root: WEB_DIR, preCompressed: true });
  app.setNotFoundHandler((request, reply) => {
    if (!WEB_DIR || request.method !== 'GET' || request.url.startsWith('/api/'))
      throw notFound('route');
    return reply.sendFile('index.html');
  });
  return app;
}

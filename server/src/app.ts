import cors from '@fastify/cors';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { SERVER_TIME_HEADER } from '@fees/core/api/common';
import { answerError } from './http/errors';
import { addSecurityHeaders, limitRequestRate } from './http/guards';
import { serveOpenApi } from './http/openApi';
import { answerWriter, registerRoutes } from './http/register';
import type { Route } from './http/route';
import { serveWebApp } from './http/webApp';
import type { Services } from './services';

const BODY_LIMIT = 1024 * 1024;
const SLOWEST_UPLOAD_MS = 120_000;

export async function buildApp(
  services: Services,
  routes: readonly Route[],
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.config.TRUST_PROXY,
    bodyLimit: BODY_LIMIT,
    requestTimeout: SLOWEST_UPLOAD_MS,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(answerWriter);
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
  // Some gateways post their delivery reports as a form.
  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );

  addSecurityHeaders(app);
  // Sign-in is by bearer token, never by cookie, so any origin may ask.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
  });
  await serveOpenApi(app);
  await app.register(async (api) => {
    if (!services.demo) await limitRequestRate(api, services.config.REQUESTS_PER_MINUTE);
    // The route's pattern is logged, not the address asked for, which can hold a name or a key.
    api.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
      const ms = Math.round(reply.elapsedTime);
      log.debug({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'Answered.');
    });
    api.addHook('onSend', async (_request, reply) => {
      void reply
        .header(SERVER_TIME_HEADER, services.clock.now())
        .header('cache-control', 'no-store');
    });
    registerRoutes(api, services, routes);
  });

  await serveWebApp(app, services.config.WEB_DIR);
  return app;
}

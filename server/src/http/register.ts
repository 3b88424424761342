import type { FastifyInstance, FastifyRequest } from 'fastify';
import { once, pickBy } from 'lodash-es';
import { z } from 'zod';
import { errorAnswer, id } from '@fees/core/api/common';
import type { Services } from '../services';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyContextConfig {
    need?: Route['need'];
  }
}

function schemaOf(route: Route): object {
  const names = [...route.path.matchAll(/:(\w+)/g)].map(([, name = '']) => [name, id] as const);
  return pickBy({
    summary: route.summary,
    description: `Needs: ${[route.need].flat().join(' and ')}.`,
    params: names.length > 0 && z.object(Object.fromEntries(names)),
    querystring: route.query,
    body: route.body,
    response: pickBy({ [route.status ?? 200]: route.answer, '4xx': errorAnswer }),
  });
}

/** Checks an answer and drops the fields outside its schema, which is compiled when first needed. */
export function answerWriter({ schema }: { schema: z.ZodType }): (answer: unknown) => string {
  const compiled = once(() => z.compile(schema));
  return (answer) => JSON.stringify(compiled().parse(answer));
}

export function registerRoutes(
  app: FastifyInstance,
  services: Services,
  routes: readonly Route[],
): void {
  app.addHook('onRoute', ({ url, config }) => {
    if (!config?.need) throw new Error(`The route ${url} declares no permission.`);
  });
  const admitted = new WeakMap<FastifyRequest, Awaited<ReturnType<Route['admit']>>>();
  for (const route of routes) {
    app.route({
      method: route.method,
      url: route.path,
      config: { need: route.need },
      bodyLimit: route.bodyLimit,
      schema: schemaOf(route),
      onRequest: async (request) => {
        admitted.set(request, await route.admit(services, request));
      },
      preValidation: async (request) => {
        request.body ??= {};
      },
      handler: async (request, reply) => {
        const answer = await admitted.get(request)?.(reply);
        return reply.status(answer === undefined ? 204 : (route.status ?? 200)).send(answer);
      },
    });
  }
}

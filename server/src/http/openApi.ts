import { existsSync } from 'node:fs';
import { join } from 'node:path';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';

/** Where the build copies the page's files, beside the bundled server. */
const BUNDLED_FILES = join(import.meta.dirname, 'static');

/** The page at `/api/docs`, and its document at `/api/docs/json`. Call before adding routes. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: {
        title: 'Coaching Fees API',
        version,
        description: 'Money is in minor units. Days are 2027-03-05, months 2027-03, instants UTC.',
      },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      const [, group = 'institutes'] = /^\/api(?:\/institutes\/:\w+)?\/([\w-]+)/.exec(url) ?? [];
      const security = input.route.config?.need === 'public' ? [] : [{ token: [] }];
      return { url, schema: { ...schema, tags: [group], security } };
    },
  });
  await app.register(swaggerUi, {
    routePrefix: '/api/docs',
    baseDir: existsSync(BUNDLED_FILES) ? BUNDLED_FILES : undefined,
    logo: { type: 'image/svg+xml', content: '<svg xmlns="http://www.w3.org/2000/svg"/>' },
    uiConfig: { layout: 'BaseLayout' },
  });
}

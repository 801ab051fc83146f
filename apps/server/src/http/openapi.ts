import { failureSchema, ITEM_KINDS, LIMITS, pushItemSchema } from '@cashier/core';
import swagger from '@fastify/swagger';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../../package.json' with { type: 'json' };
import type { Access } from './access';
import type { App } from './services';

/** The route itself takes any item, so as to judge each alone. This is what it accepts. */
function describePush(): z.ZodType {
  const items = Object.entries(ITEM_KINDS).map(([kind, { payload }]) =>
    pushItemSchema.extend({ kind: z.literal(kind), payload }),
  );
  return z.object({ items: z.array(z.union(items)).max(LIMITS.pushItems) });
}

function describeRoute(
  url: string,
  schema: FastifySchema,
  access: Access | undefined,
): FastifySchema {
  const replies = schema.response ?? { 200: z.string().describe('The file') };
  return {
    ...schema,
    ...(url === '/sync/push' && { body: describePush() }),
    security: access === 'public' ? [] : [{ accessToken: [] }],
    response: { ...replies, default: z.object({ error: failureSchema }).describe('A failure') },
  };
}

/** Must come before the routes, which it collects as they are added. */
export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Small Business Cashier', version: manifest.version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { url, route, schema = {} } = document;
      return jsonSchemaTransform({
        ...document,
        schema: describeRoute(url, schema, route.config?.access),
      });
    },
  });
}

export function openApiRoutes(app: App): void {
  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This description of the API' } },
    async () => app.swagger(),
  );
}

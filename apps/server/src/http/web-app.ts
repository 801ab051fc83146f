import { basename } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { Refusal } from './refusal';
import type { App } from './services';

/** The build puts a hash of its content into the name of each bundle, font and image. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

function isPageVisit({ method, headers }: FastifyRequest): boolean {
  return method === 'GET' && (headers.accept?.includes('text/html') ?? false);
}

export async function serveWebApp(app: App, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await app.register(async (files) => {
      files.addHook('onRoute', (route) => {
        route.config = { ...route.config, access: 'public' };
      });
      await files.register(fastifyStatic, {
        root: webDir,
        cacheControl: false,
        preCompressed: true,
        setHeaders(reply, path) {
          const forever = HASHED_NAME.test(basename(path));
          reply.setHeader(
            'cache-control',
            forever ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      // The app's own links, such as a reloaded screen, all open its one page.
      files.setNotFoundHandler((request, reply) => {
        if (!isPageVisit(request)) throw new Refusal('not_found');
        return reply.sendFile('index.html');
      });
    });
  } else {
    app.setNotFoundHandler(() => {
      throw new Refusal('not_found');
    });
  }
}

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
      files.addHook('onSend', async (request, reply) => {
        // The page also answers for a file that is gone, and must never be kept in its place.
        const isPage = String(reply.getHeader('content-type')).includes('text/html');
        const forever = reply.statusCode < 400 && !isPage && HASHED_NAME.test(request.url);
        reply.header('cache-control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
      });
      await files.register(fastifyStatic, {
        root: webDir,
        cacheControl: false,
        preCompressed: true,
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

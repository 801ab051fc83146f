import { isDeepStrictEqual } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import type { z } from 'zod';
import { buildApp, type AppOptions } from '../app';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import type { App } from '../http/services';
import type { Reply, Request, Target } from './client';
import { tempStorage, type TempStorage } from './storage';

type Options = Partial<Omit<AppOptions, 'database' | 'clock'>> & {
  storage?: TempStorage;
  now?: number;
};

/** Turns a reply that its route's schema does not describe exactly into a 500. */
function checkReplies(app: App): void {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const schemas = request.routeOptions.schema?.response as Record<number, z.ZodType> | undefined;
    const schema = schemas?.[reply.statusCode];
    const sent = JSON.parse(JSON.stringify(payload));
    if (schema?.parse && !isDeepStrictEqual(schema.parse(sent), sent)) {
      throw new Error(`The reply to ${request.url} has a field that its schema lacks.`);
    }
    return payload;
  });
}

/** The real app on a temporary database, with a clock that moves only when told to. */
export class TestServer implements Target {
  now = Date.parse('2026-01-15T03:00:00Z');
  readonly clock = () => this.now;
  app!: App;
  database!: Database;

  constructor(
    readonly storage: TempStorage,
    private readonly options: Options,
  ) {}

  /** Each route as `METHOD /pattern`. */
  get routes(): string[] {
    return Object.entries(this.app.swagger().paths!).flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/, ':$1')}`,
      ),
    );
  }

  setTime(instant: string | number): void {
    this.now = new Date(instant).getTime();
  }

  advance(milliseconds: number): void {
    this.now += milliseconds;
  }

  async start(): Promise<void> {
    this.database = await openDatabase(this.storage);
    const { storage, database, clock } = this;
    this.app = await buildApp({
      log: { level: 'error' },
      ...this.options,
      storage,
      database,
      clock,
    });
    checkReplies(this.app);
    await this.app.ready();
  }

  async stop(): Promise<void> {
    await this.app.close();
    await this.database.close();
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  async close(): Promise<void> {
    await this.stop();
    await this.storage.remove();
  }

  listen(port = 0): Promise<string> {
    return this.app.listen({ host: '127.0.0.1', port });
  }

  async send({ method, url, body, headers, address }: Request): Promise<Reply> {
    const reply = await this.app.inject({
      method,
      url,
      headers,
      payload: body as object,
      remoteAddress: address,
    });
    const isJson = String(reply.headers['content-type']).startsWith('application/json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.body,
      bytes: reply.rawPayload,
    };
  }
}

/** A server that the caller closes. */
export async function startServer(options: Options = {}): Promise<TestServer> {
  const server = new TestServer(options.storage ?? (await tempStorage()), options);
  server.setTime(options.now ?? server.now);
  await server.start();
  return server;
}

/** A server that closes when the current test ends. */
export async function testServer(options: Options = {}): Promise<TestServer> {
  const server = await startServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** Until the current test ends, a server that starts does no work unless it is asked to. */
export function holdChores(): void {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
}

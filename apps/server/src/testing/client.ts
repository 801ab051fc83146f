import { randomUUID } from 'node:crypto';
import type {
  Business,
  Changes,
  ItemKind,
  Member,
  PullReply,
  PushItem,
  PushResult,
  RecoverableSession,
} from '@cashier/core';

export type Method = 'GET' | 'POST' | 'DELETE';

export interface Request {
  method: Method;
  url: string;
  /** JSON, unless it is a string, a buffer or a form. */
  body?: unknown;
  headers?: Record<string, string>;
  address?: string;
}

export interface Reply {
  status: number;
  headers: Record<string, unknown>;
  body: any;
  bytes: Buffer;
}

/** A server, in this process or another. */
export interface Target {
  readonly now: number;
  send(request: Request): Promise<Reply>;
}

export function bodyOf(reply: Reply): any {
  if (reply.status >= 300) throw new Error(`${reply.status} ${JSON.stringify(reply.body)}`);
  return reply.body;
}

/** One signed-in user on one device. */
export class Client {
  member!: Member;
  business!: Business;
  headers: Record<string, string> = {};

  constructor(
    public server: Target,
    public session: RecoverableSession,
    readonly password: string,
  ) {}

  /** With the current access token, whether or not it still works. */
  requestOnce(method: Method, url: string, body?: unknown, headers = {}): Promise<Reply> {
    const authorization = `Bearer ${this.session.accessToken}`;
    return this.server.send({
      method,
      url,
      body,
      headers: { authorization, ...this.headers, ...headers },
    });
  }

  /** Signs in again if the test's clock has outrun the token. */
  async request(method: Method, url: string, body?: unknown, headers = {}): Promise<Reply> {
    const reply = await this.requestOnce(method, url, body, headers);
    if (reply.body.error?.code !== 'unauthorized') return reply;
    const post = (url: string, body: object) => this.server.send({ method: 'POST', url, body });
    const { refreshToken, user } = this.session;
    let renewed = await post('/auth/refresh', { refreshToken });
    if (renewed.status !== 200) {
      renewed = await post('/auth/sign-in', { identity: user.identity, password: this.password });
    }
    if (renewed.status !== 200) return reply;
    this.session = { ...this.session, ...renewed.body };
    return this.requestOnce(method, url, body, headers);
  }

  async get(url: string): Promise<any> {
    return bodyOf(await this.request('GET', url));
  }

  async post(url: string, body?: unknown): Promise<any> {
    return bodyOf(await this.request('POST', url, body));
  }

  item(kind: ItemKind, payload: unknown, createdAt: string | number = this.server.now): PushItem {
    return { id: randomUUID(), kind, createdAt: new Date(createdAt).toISOString(), payload };
  }

  async push(items: unknown[]): Promise<PushResult[]> {
    return (await this.post('/sync/push', { items })).results;
  }

  async send(kind: ItemKind, payload: unknown, createdAt?: string | number): Promise<PushResult> {
    return (await this.push([this.item(kind, payload, createdAt)]))[0]!;
  }

  async apply(kind: ItemKind, payload: unknown, createdAt?: string | number): Promise<void> {
    const { status, error } = await this.send(kind, payload, createdAt);
    if (status !== 200) throw new Error(`${kind}: ${status} ${JSON.stringify(error)}`);
  }

  pullPage(cursor?: string): Promise<PullReply> {
    return this.get(cursor ? `/sync/pull?since=${cursor}` : '/sync/pull');
  }

  /** Every page from `cursor` on, as one. */
  async pullFrom(cursor?: string): Promise<PullReply> {
    const all = await this.pullPage(cursor);
    while (all.hasMore) {
      const { changes, cursor, hasMore } = await this.pullPage(all.cursor);
      for (const [name, records] of Object.entries(changes)) {
        (all.changes[name as keyof Changes] as unknown[]).push(...records);
      }
      Object.assign(all, { cursor, hasMore });
    }
    return all;
  }

  async pull(): Promise<Changes> {
    return (await this.pullFrom()).changes;
  }
}

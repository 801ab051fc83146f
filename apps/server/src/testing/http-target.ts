import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import type { Target } from './client';

async function encode(body: unknown): Promise<[type: string, content: string | Buffer]> {
  if (!(body instanceof FormData)) return ['application/json', JSON.stringify(body)];
  const form = new Response(body);
  return [form.headers.get('content-type') ?? '', Buffer.from(await form.arrayBuffer())];
}

/** A server that listens at `address`, on the real clock. Bodies are JSON or forms. */
export function httpTarget(address: string): Target {
  return {
    get now() {
      return Date.now();
    },
    async send({ method, url, body, headers }) {
      const [contentType, content] = await encode(body);
      const type = body === undefined ? {} : { 'content-type': contentType };
      const sent = request(address + url, { method, headers: { ...type, ...headers } });
      sent.end(content);
      const [reply] = (await once(sent, 'response')) as [IncomingMessage];
      // `buffer` of `node:stream/consumers` goes through a Blob, which a benchmark would time.
      const chunks: Buffer[] = [];
      reply.on('data', (chunk: Buffer) => chunks.push(chunk));
      await once(reply, 'end');
      const bytes = Buffer.concat(chunks);
      const isJson = reply.headers['content-type']?.startsWith('application/json');
      const text = bytes.toString();
      const status = reply.statusCode ?? 0;
      return { status, headers: reply.headers, body: isJson ? JSON.parse(text) : text, bytes };
    },
  };
}

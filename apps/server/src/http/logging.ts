import type { FastifyError, FastifyLoggerOptions } from 'fastify';
import type { App } from './services';

export type LogOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

/** PostgreSQL's errors carry the offending row, and quote a bad value in their message. */
function describeError({ name, code, message, stack = '' }: FastifyError): {
  type: string;
  code: string;
  message: string;
  stack: string;
} {
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  const quotesValue = /^22/.test(code);
  return {
    type: name,
    code,
    message: quotesValue ? 'Bad data' : message,
    stack: frames.join('\n'),
  };
}

export function loggerOptions(options: LogOptions): FastifyLoggerOptions {
  return { ...options, serializers: { err: describeError } };
}

/** A line names the route's pattern, never its URL, headers or body. Successes log at `debug`. */
export function logRequests(app: App): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { statusCode: status, elapsedTime } = reply;
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status,
      ms: Math.round(elapsedTime),
    };
    request.log[status < 400 ? 'debug' : 'info'](line, 'request');
    done();
  });
}

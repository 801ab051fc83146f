import { API_VERSION, API_VERSION_HEADER, failureSchema, VERSIONED_JSON } from '@cashier/core';
import { z } from 'zod';
import { ApiError, failureOf } from '../failure';
import type { Ports } from '../ports';
import { outdatedOf, serverTooOld } from './versions';
import { jsonOf } from './answers';

export interface HttpRequest<Result> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Sent without a token. */
  anonymous?: boolean;
  read(response: Response): Promise<Result>;
}

export type Send = <Result>(request: HttpRequest<Result>) => Promise<Result>;

const TIMEOUT_MS = 20_000;

const readFailure = jsonOf(z.object({ error: failureSchema }));

async function refusal(response: Response): Promise<ApiError> {
  const { status } = response;
  if (status === 500) return new ApiError('server', failureOf('unexpected'), status);
  const { error } = await readFailure(response);
  if (error.code === 'unsupported_type') return serverTooOld();
  return new ApiError(status > 500 || outdatedOf(error) ? 'server' : 'refused', error, status);
}

function urlOf(server: string, path: string, query: object = {}): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return given.length > 0 ? `${server}${path}?${new URLSearchParams(given)}` : server + path;
}

function contentOf(body: object | undefined, given: Record<string, string> = {}): RequestInit {
  const headers = { ...given, [API_VERSION_HEADER]: String(API_VERSION) };
  if (body === undefined || body instanceof FormData) return { body, headers };
  return {
    body: JSON.stringify(body),
    headers: { ...headers, 'Content-Type': VERSIONED_JSON },
  };
}

export function sendTo(server: string, ports: Pick<Ports, 'fetch' | 'isOnline'>): Send {
  return async ({ method, path, query, body, headers, timeoutMs = TIMEOUT_MS, read }) => {
    if (!ports.isOnline()) throw new ApiError('offline', failureOf('offline'));
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    // A phone's `fetch` does not fail a body that is being read when its request is aborted.
    const timedOut = new Promise<never>((_, reject) =>
      abort.signal.addEventListener('abort', reject),
    );
    const exchange = async () => {
      const init = { method, signal: abort.signal, ...contentOf(body, headers) };
      const response = await ports.fetch(urlOf(server, path, query), init);
      if (!response.ok) throw await refusal(response);
      return read(response);
    };
    try {
      return await Promise.race([timedOut, exchange()]);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      const reason = abort.signal.aborted ? 'timeout' : 'offline';
      throw new ApiError(reason, failureOf(reason));
    } finally {
      clearTimeout(timer);
    }
  };
}

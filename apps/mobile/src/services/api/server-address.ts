import { RuleError } from '@cashier/core';
import ipaddr from 'ipaddr.js';

const FIELD = 'serverAddress';
const PRIVATE_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal'];

function isPrivate({ hostname }: URL): boolean {
  const host = hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(host)) return PRIVATE_RANGES.includes(ipaddr.process(host).range());
  return host === 'localhost' || host.endsWith('.local');
}

function toUrl(text: string): URL {
  try {
    return new URL(text);
  } catch {
    throw new RuleError('invalid_server_address', FIELD);
  }
}

/**
 * A typed address as the base of every request. Passwords go to it, so plain HTTP is only for
 * the shop's own network; with no scheme typed, that network means HTTP and any other HTTPS.
 */
export function parseServerAddress(typed: string): string {
  const text = typed.trim();
  if (text === '') throw new RuleError('required', FIELD);
  const scheme = text.includes('://') ? '' : isPrivate(toUrl(`http://${text}`)) ? 'http' : 'https';
  const url = toUrl(scheme ? `${scheme}://${text}` : text);
  if (!/^https?:$/.test(url.protocol) || url.username || url.password || url.search) {
    throw new RuleError('invalid_server_address', FIELD);
  }
  if (url.protocol === 'http:' && !isPrivate(url)) {
    throw new RuleError('insecure_server_address', FIELD);
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

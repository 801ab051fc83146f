import type { Language } from '@cashier/core';
import type { FastifyRequest } from 'fastify';

export function languageOf({ headers }: FastifyRequest): Language {
  return /^id\b/i.test(headers['accept-language'] ?? '') ? 'id' : 'en';
}

import { toRuleError, VERSIONED_JSON } from '@cashier/core';
import type { z } from 'zod';
import type { App } from './services';

function withoutEmptyValues(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

export function validateWithZod(app: App): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const result = schema.safeParse(httpPart === 'querystring' ? withoutEmptyValues(input) : input);
    return result.success ? { value: result.data } : { error: toRuleError(result.error) };
  });
  // A reply's schema types and documents it. Parsing each reply too would slow every pull.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));

  // Many clients name JSON on every request, also on one that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    ['application/json', VERSIONED_JSON],
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}

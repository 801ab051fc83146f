import { API_VERSION, API_VERSION_HEADER, OLDEST_API_VERSION, RuleError } from '@cashier/core';
import { Refusal } from './refusal';
import type { App } from './services';

/** A caller that names its version is served only if none of its fields would be lost. */
export function checkApiVersions(app: App): void {
  const header = API_VERSION_HEADER.toLowerCase();
  app.addHook('onRequest', async ({ headers }) => {
    if (headers[header] === undefined) return;
    const version = Number(headers[header]);
    if (!Number.isInteger(version)) throw new RuleError('invalid', API_VERSION_HEADER);
    if (version > API_VERSION) throw new Refusal('server_too_old');
    if (version < OLDEST_API_VERSION) throw new Refusal('app_too_old');
  });
}

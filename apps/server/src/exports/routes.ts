import { EXPORT_FILES, exportQuery, mediaTypeOf } from '@cashier/core';
import { settledBooks } from '../books/read-books';
import { membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { EXPORTS } from './files';

export function exportRoutes(app: App, { database, clock }: Services): void {
  for (const file of EXPORT_FILES) {
    const type = mediaTypeOf(file);
    app.get(
      `/exports/${file}`,
      {
        config: { access: 'seeBooks' },
        schema: { summary: `Download a period's ${file}`, querystring: exportQuery },
      },
      (request, reply) => {
        const preferred = /^id\b/i.test(request.headers['accept-language'] ?? '') ? 'id' : 'en';
        const { from, to, language = preferred } = request.query;
        const { business } = membershipOf(request);
        const scope = {
          database: settledBooks(database, business.id),
          business,
          period: { from, to },
          language: null,
        };
        const name = file.replace('.', `_${from}_${to}.`);
        return reply
          .type(type.startsWith('text/') ? `${type}; charset=utf-8` : type)
          .header('content-disposition', `attachment; filename="${name}"`)
          .send(EXPORTS[file](scope, { language, now: clock() }));
      },
    );
  }
}

import {
  EXPORT_FILES,
  exportQuery,
  mediaTypeOf,
  languageQuery,
  WORKBOOK_TYPE,
} from '@cashier/core';
import { settledBooks } from '../books/read-books';
import { membershipOf } from '../http/access';
import { languageOf } from '../http/language';
import type { App, Services } from '../http/services';
import { EXPORTS } from './files';
import { productSheets } from './products-export';
import { workbookFile } from './xlsx';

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
        const { from, to, language = languageOf(request) } = request.query;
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

  app.get(
    '/exports/products.xlsx',
    {
      config: { access: 'seeBooks' },
      schema: {
        summary: 'Download the catalogue, as the import reads it',
        querystring: languageQuery,
      },
    },
    (request, reply) => {
      const { business } = membershipOf(request);
      const { language = languageOf(request) } = request.query;
      const sheets = productSheets(settledBooks(database, business.id), business, language);
      return reply
        .type(WORKBOOK_TYPE)
        .header('content-disposition', 'attachment; filename="products.xlsx"')
        .send(workbookFile(business.currency, sheets));
    },
  );
}

import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { EXPORT_FILES, periodQuery } from '@cashier/core';
import { settledBooks } from '../books/read-books';
import { membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { EXPORTS } from './files';

/** SQLite answers without ever waiting, so an export has to make way for other requests itself. */
async function* makingWay(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  for await (const piece of pieces) {
    if (piece) yield piece;
    await setImmediate();
  }
}

export function exportRoutes(app: App, { database }: Services): void {
  for (const file of EXPORT_FILES) {
    app.get(
      `/exports/${file}`,
      {
        config: { access: 'seeBooks' },
        schema: { summary: `Download a period's ${file}`, querystring: periodQuery },
      },
      (request, reply) => {
        const { from, to } = request.query;
        const { business } = membershipOf(request);
        const text = EXPORTS[file](settledBooks(database, business.id), business, { from, to });
        const name = file.replace('.', `_${from}_${to}.`);
        return reply
          .type(`text/${file.endsWith('.csv') ? 'csv' : 'plain'}; charset=utf-8`)
          .header('content-disposition', `attachment; filename="${name}"`)
          .send(Readable.from(makingWay(text), { objectMode: false }));
      },
    );
  }
}

import {
  chosenColumnsSchema,
  decimalMarkField,
  importProgressSchema,
  importResultSchema,
  LIMITS,
  parseOrRefuse,
} from '@cashier/core';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { membershipOf } from '../http/access';
import { fileField, readFileForm } from '../http/file-form';
import { languageOf } from '../http/language';
import type { App, Services } from '../http/services';
import { boundImports, finishImport } from './apply';
import { importProducts } from './import-products';
import { importProgress } from './stage';

const COUNT_REASONS = { en: 'Imported', id: 'Diimpor' };
const RETRY_MS = 60_000;

function fromJson(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

const formSchema = z.object({
  apply: z.stringbool().default(false),
  columns: z.preprocess(fromJson, chosenColumnsSchema).optional(),
  decimalMark: decimalMarkField.optional(),
  file: fileField,
});

/** Takes up what a crash or an outage has left, and gives the signal that the server is stopping. */
function resumeImports(app: App, services: Services): AbortSignal {
  const stopping = new AbortController();
  const { signal } = stopping;
  let running = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  async function finishAll(): Promise<void> {
    for (const businessId of await boundImports(services.database.db)) {
      await finishImport(services, businessId, signal).catch(report);
    }
  }
  function report(err: unknown): void {
    if (!signal.aborted)
      app.log.error({ err }, 'An import did not finish. It will be taken up again.');
  }
  const resume = (): void => void (running = running.then(finishAll).catch(report));

  app.addHook('onReady', async () => {
    resume();
    timer = setInterval(resume, RETRY_MS).unref();
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    stopping.abort();
    await running;
  });
  return signal;
}

export function importRoutes(app: App, services: Services): void {
  const config = { access: 'editCatalog' } as const;
  const signal = resumeImports(app, services);

  // In a scope of its own, so that no other route takes a form.
  app.register(async (scope: App) => {
    await scope.register(multipart);
    scope.post(
      '/imports/products',
      {
        config,
        schema: {
          summary: 'Preview or import a list of products',
          description:
            'A multipart form of `apply`, `columns`, `decimalMark` and `file` (CSV, TSV or XLSX).',
          response: { 200: importResultSchema },
        },
      },
      async (request) => {
        const form = await readFileForm(request, LIMITS.importBytes, 'import_too_large');
        const asked = {
          ...parseOrRefuse(formSchema, form),
          reason: COUNT_REASONS[languageOf(request)],
        };
        return importProducts(services, membershipOf(request), asked, signal);
      },
    );
  });

  app.get(
    '/imports/progress',
    {
      config,
      schema: { summary: 'How far an import is', response: { 200: importProgressSchema } },
    },
    async (request) => ({
      progress: await importProgress(services.database.db, membershipOf(request).business.id),
    }),
  );
}

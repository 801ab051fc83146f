import { z } from 'zod';
import { createPersistedStore } from './persisted';

export const PAPER_WIDTHS_MM = [58, 80] as const;

const schema = z.object({
  paperWidthMm: z.literal(PAPER_WIDTHS_MM),
  printer: z.object({ name: z.string(), url: z.string() }).nullable(),
});

export const usePrinter = createPersistedStore<z.infer<typeof schema>>({
  name: 'printer',
  scope: 'device',
  schema,
  initial: { paperWidthMm: 58, printer: null },
});

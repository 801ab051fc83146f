import {
  LIMITS,
  type ChosenColumns,
  type Failure,
  type ImportOptions,
  type ImportResult,
} from '@cashier/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useLanguage } from '@/hooks/language/use-language';
import { refusalOf, toFailure } from '@/services/failure';
import { host } from '@/services/platform/host';
import { queryClient } from '@/stores/queries';
import { api } from '@/stores/session';
import { syncNow } from '@/stores/sync';

const PROGRESS_EVERY_MS = 700;

type PickedFile = Blob & { name: string };

export interface ColumnChoice {
  headings: string[];
  columns: ChosenColumns;
}

export interface ImportState {
  file: PickedFile | undefined;
  options: ImportOptions;
  isReading: boolean;
  preview: ImportResult | undefined;
  failure: Failure | undefined;
  /** Known also for a file whose name and price columns were not found. */
  choice: ColumnChoice | undefined;
  /** From 0 to 1 while it is being stored. */
  progress: number | undefined;
  result: ImportResult | undefined;
  pick(): Promise<void>;
  /** Reads the same file again. */
  reread(change?: ImportOptions): void;
  apply(): Promise<unknown>;
}

function choiceIn(failure: Failure | undefined): ColumnChoice | undefined {
  const { headings, columns } = failure?.values ?? {};
  return headings && columns
    ? { headings: JSON.parse(headings), columns: JSON.parse(columns) }
    : undefined;
}

export function useImport(): ImportState {
  const language = useLanguage();
  const [{ file, options }, setAsked] = useState<{ file?: PickedFile; options: ImportOptions }>({
    options: {},
  });

  function requestFor(apply: boolean) {
    return {
      async mutationFn(asked: { file: PickedFile; options: ImportOptions }): Promise<ImportResult> {
        // Unsent products go first, so that the file's rows find them.
        await syncNow();
        const result = await api.importProducts(asked.file, { ...asked.options, apply, language });
        if (apply) await syncNow();
        return result;
      },
      networkMode: 'always' as const,
    };
  }
  const reading = useMutation(requestFor(false), queryClient);
  const storing = useMutation(requestFor(true), queryClient);
  const stored = useQuery(
    {
      queryKey: ['import progress', storing.submittedAt],
      queryFn: api.importProgress,
      enabled: storing.isPending,
      refetchInterval: PROGRESS_EVERY_MS,
    },
    queryClient,
  ).data;
  const [furthest, setFurthest] = useState(0);
  // The server has no figure before the first row and after the last.
  if (stored && stored > furthest) setFurthest(stored);

  function read(asked: { file: PickedFile; options: ImportOptions }): void {
    setAsked(asked);
    setFurthest(0);
    storing.reset();
    reading.mutate(asked);
  }

  const error = storing.error ?? reading.error;
  const failure = error ? toFailure(error) : undefined;
  return {
    file,
    options,
    isReading: reading.isPending,
    preview: reading.data,
    failure,
    choice: reading.data ?? choiceIn(failure),
    progress: storing.isPending ? furthest : undefined,
    result: storing.data,
    async pick() {
      const picked = await host.pickFile();
      if (picked && picked.size > LIMITS.importBytes) throw refusalOf('import_too_large');
      if (picked) read({ file: picked, options: {} });
    },
    reread: (change) => file && read({ file, options: { ...options, ...change } }),
    apply: async () => file && storing.mutateAsync({ file, options }).catch(() => undefined),
  };
}

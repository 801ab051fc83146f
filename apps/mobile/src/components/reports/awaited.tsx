import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Card, LoadingState, RetryState } from '@/components/ui';

/** Stands in for a card whose figures have not come. */
export function Awaited({
  read,
}: {
  read: Pick<UseQueryResult, 'error' | 'refetch'>;
}): ReactElement {
  return (
    <Card>
      {read.error ? (
        <RetryState compact error={read.error} onRetry={() => read.refetch()} />
      ) : (
        <LoadingState compact />
      )}
    </Card>
  );
}

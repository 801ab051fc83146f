import { useIsFocused } from '@react-navigation/native';
import { useIsFetching, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryClient, SERVER_READS } from '@/stores/queries';
import { api } from '@/stores/session';

const ASK_EVERY_MS = 700;

/**
 * How far the server has come, from 0 to 1, while it works the books again. It is asked only once
 * an answer is slow, and what timed out meanwhile is read again at the end.
 */
export function useRework(): number | undefined {
  const isInFront = useIsFocused();
  const isWaiting = useIsFetching({ queryKey: [SERVER_READS] }, queryClient) > 0 && isInFront;
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(isWaiting), isWaiting ? ASK_EVERY_MS : 0);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  const { data, isError } = useQuery(
    {
      queryKey: ['rework'],
      queryFn: () => api.rework(),
      enabled: ({ state }) => isInFront && (isSlow || Boolean(state.data?.working)),
      refetchInterval: ASK_EVERY_MS,
    },
    queryClient,
  );
  const isWorking = Boolean(data?.working) && !isError;
  useEffect(() => {
    if (!isWorking) return;
    return () =>
      void queryClient.refetchQueries(
        {
          queryKey: [SERVER_READS],
          type: 'active',
          predicate: ({ state }) => state.error !== null,
        },
        { cancelRefetch: false },
      );
  }, [isWorking]);
  return isWorking ? data?.progress : undefined;
}

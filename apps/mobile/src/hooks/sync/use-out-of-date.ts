import { NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useHasLasted } from '@/hooks/ui/use-has-lasted';
import { countOutOfDate } from '@/stores/out-of-date';
import { useIsCutOff } from '@/stores/sync';

/** An answer that is renewed sooner than this needs no word. */
const PATIENCE_MS = 1000;

/** Whether an answer on show is slow to be renewed, failed to be, or would not hear of a change. */
export function useIsOutOfDate(
  isShown: boolean,
  { isFetching, isError }: { isFetching: boolean; isError: boolean },
): boolean {
  const isCutOff = useIsCutOff();
  const isSlow = useHasLasted(isShown && isFetching, PATIENCE_MS);
  return isShown && (isSlow || isError || isCutOff);
}

/** Has the screen around the caller say so, under its header. */
export function useOutOfDateNotice(isOutOfDate: boolean): void {
  const routeKey = use(NavigationRouteContext)?.key;
  useEffect(
    () => (isOutOfDate && routeKey ? countOutOfDate(routeKey) : undefined),
    [isOutOfDate, routeKey],
  );
}

import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayers = create<string[]>(() => []);

/** The app and each open sheet or dialog are layers. This tells the newest that it is on top. */
export function useIsTopLayer(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState((ids) => [...ids, id], true);
    return () => useLayers.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useLayers((ids) => !ids.includes(id) || ids.at(-1) === id);
}

/** A sheet or a dialog lies over the app. */
export const useIsCovered = (): boolean => useLayers((ids) => ids.length > 1);

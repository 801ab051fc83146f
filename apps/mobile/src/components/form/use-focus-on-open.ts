import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';

const DIALOG_OPENS_MS = 60;

/** `autoFocus` comes too early in a dialog over a sheet, which still holds the focus then. */
export function useFocusOnOpen<Values extends FieldValues>(
  setFocus: UseFormSetFocus<Values>,
  name: FieldPath<Values> | undefined,
): void {
  useEffect(() => {
    const timer = setTimeout(() => name && setFocus(name), DIALOG_OPENS_MS);
    return () => clearTimeout(timer);
  }, [setFocus, name]);
}

import type { Permission } from '@cashier/core';
import { useCan, useReadOnly } from '@/stores/session';

/** The role allows it, and the business is not read-only. */
export function useMayWrite(permission: Permission): boolean {
  const isReadOnly = useReadOnly();
  return useCan(permission) && !isReadOnly;
}

import type { Invitation } from '@cashier/core';
import { useServerList, type ServerList } from '@/hooks/sync/use-server';

export function useInvitations(): ServerList<Invitation> {
  return useServerList(['invitations'], (api) => api.invitations());
}

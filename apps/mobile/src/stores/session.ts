import {
  can,
  type Business,
  type LocalDate,
  type Member,
  type Permission,
  type UtcOffsetMinutes,
} from '@cashier/core';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { todayOf } from '@/services/device-data';
import { host } from '@/services/platform/host';
import type { SessionState } from '@/services/auth/session';
import { device } from './device';

export const { api } = device.signIns;
export const { invite, withdrawInvitation, changePassword } = api;
export const { canSetServerAddress } = host;
export const { now, id: deviceId } = device.installation;
export const {
  signUp,
  signIn,
  recover,
  renewRecoveryCode,
  dismissRecoveryCode,
  createBusiness,
  join,
  signOut,
  deleteAccount,
  leaveEmptyBusiness,
  requestDeletion,
  cancelDeletion,
  setServerAddress,
} = device;

export const today = (): LocalDate => todayOf(device);

export function useSession<Slice>(select: (state: SessionState) => Slice): Slice {
  return useStore(device.session, select);
}

// A screen may draw once more between a sign-out and its own removal.
const lastKnown: { business?: Business; member?: Member } = {};
device.session.subscribe(({ business, member }) => {
  if (business && member) Object.assign(lastKnown, { business, member });
});

function known<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error('This screen needs a signed-in member.');
  return value;
}

export const useBusiness = (): Business => useSession(() => known(lastKnown.business));
export const useMe = (): Member => useSession(() => known(lastKnown.member));
export const useReadOnly = (): boolean => useSession(({ readOnly }) => readOnly);
export const useUtcOffset = (): UtcOffsetMinutes =>
  useSession(({ utcOffsetMinutes }) => utcOffsetMinutes);

export function useCan(permission: Permission): boolean {
  return useSession(({ member }) => member !== null && can(member.role, permission));
}

/** Looked at again with each sync, which is tried every few seconds, offline too. */
export function useToday(): LocalDate {
  return useSyncExternalStore(device.sync.status.subscribe, today);
}

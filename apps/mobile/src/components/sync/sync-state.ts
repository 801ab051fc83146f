import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { SyncStatus } from '@/services/sync/status';

export const STATE_LOOKS = {
  app_too_old: { icon: 'arrow-up-circle-outline', tone: 'bad' },
  server_too_old: { icon: 'arrow-up-circle-outline', tone: 'bad' },
  offline: { icon: 'cloud-offline-outline', tone: 'warn' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'warn' },
  flagged: { icon: 'alert-circle-outline', tone: 'bad' },
  failing: { icon: 'refresh', tone: 'warn' },
  stranded: { icon: 'people-outline', tone: 'warn' },
  clocks: { icon: 'time-outline', tone: 'warn' },
  waiting: { icon: 'cloud-upload-outline', tone: 'primary' },
  unreadable: { icon: 'alert-circle-outline', tone: 'bad' },
  synced: { icon: 'cloud-done-outline', tone: 'good' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

type SyncState = keyof typeof STATE_LOOKS;

/** The one thing most worth saying: a cause comes before the failures that it explains. */
export function syncStateOf(status: SyncStatus, notedUnreadable: number): SyncState {
  if (!status.online) return 'offline';
  if (status.progress) return 'waiting';
  if (status.outdated) return status.outdated;
  if (!status.reachable) return 'unreachable';
  if (status.flagged > 0) return 'flagged';
  if (status.failing > 0) return 'failing';
  if (status.stranded > 0) return 'stranded';
  if (status.clocksDiffer) return 'clocks';
  if (status.unreadable > notedUnreadable) return 'unreadable';
  return status.waiting > 0 ? 'waiting' : 'synced';
}

import { milliseconds } from 'date-fns/milliseconds';
import { create } from 'zustand';
import { installedApp } from '@/services/platform/installed-app';
import { device } from './device';

/** A newer release is on the device. The app never restarts by itself, since a sale may be under way. */
export const useHasNewRelease = create<boolean>(() => false);

export function watchForReleases(): void {
  installedApp.keep(() => useHasNewRelease.setState(true, true));
  setInterval(installedApp.lookForRelease, milliseconds({ hours: 1 }));
  device.sync.status.subscribe((status, before) => {
    const isServerBack = status.reachable && !before.reachable;
    if (isServerBack || status.outdated !== before.outdated) installedApp.lookForRelease();
  });
}

export const { restart: restartApp } = installedApp;

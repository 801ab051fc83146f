import type { InstalledApp } from './installed-app';

// Browsers offer a service worker only over HTTPS or on the computer itself.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

/** The app works without either, and both are tried again at the next start. */
const carryOn = (): void => undefined;

export const installedApp: InstalledApp = {
  keep(onNewRelease) {
    // Asked at each start, since a browser grants it once the app is installed or often used.
    navigator.storage?.persist().catch(carryOn);
    if (!workers || __DEV__) return;
    let hadWorker = workers.controller !== null;
    workers.addEventListener('controllerchange', () => {
      if (hadWorker) onNewRelease();
      hadWorker = true;
    });
    workers.register('/service-worker.js').catch(carryOn);
  },
  lookForRelease() {
    workers
      ?.getRegistration()
      .then((registration) => registration?.update())
      .catch(carryOn);
  },
  restart: () => window.location.reload(),
};

export interface InstalledApp {
  /** Keeps the app and its data on the device, and says when a newer release has been fetched. */
  keep(onNewRelease: () => void): void;
  lookForRelease(): void;
  restart(): void;
}

const leftToTheSystem = (): void => undefined;

/** A phone's app is installed and updated by its store. */
export const installedApp: InstalledApp = {
  keep: leftToTheSystem,
  lookForRelease: leftToTheSystem,
  restart: leftToTheSystem,
};

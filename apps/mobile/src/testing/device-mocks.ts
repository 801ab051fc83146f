// Under Jest the real data layer runs offline, with these in place of the phone's native parts.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/services/platform/secrets', () => ({
  secrets: jest.requireActual('./memory-ports').memorySecrets(),
}));
jest.mock('@/services/platform/photo-files', () => ({
  photoFiles: jest.requireActual('./memory-ports').memoryPhotoFiles(),
}));
jest.mock('@/stores/start', () => {
  let opened: Promise<void> | undefined;
  return { startDevice: () => (opened ??= jest.requireActual('@/stores/device').device.open()) };
});
jest.mock('@/services/platform/connection', () => ({ isOnline: () => false }));

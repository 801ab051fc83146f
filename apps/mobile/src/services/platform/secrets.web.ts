import type { Secrets } from '../ports';
import { storage } from './storage.web';

// A browser has no keychain: tokens are as private as the rest of the site's storage.
export const secrets: Secrets = {
  get: storage.get,
  set: async (key, value) => void (await storage.write([[key, value]])),
  remove: async (key) => void (await storage.write([[key, null]])),
};

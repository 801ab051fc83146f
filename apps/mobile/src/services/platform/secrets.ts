import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Secrets } from '../ports';

export const secrets: Secrets = {
  get: (key) => getItemAsync(key),
  set: (key, value) => setItemAsync(key, value),
  remove: (key) => deleteItemAsync(key),
};

import { storage } from './storage';

/** A browser has no keychain. Its storage is private to the app's origin. */
export const secrets = {
  get: storage.get,
  set: (key: string, value: string): Promise<void> => storage.set([[key, value]]),
  remove: (key: string): Promise<void> => storage.remove([key]),
  onChange: storage.onChange,
};

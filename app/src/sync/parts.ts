import type { DeviceFiles, PictureShelf } from '../device/file-types';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<string | null>;
  set(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Reports the keys that another browser tab changes. */
  onChange(listener: (key: string) => void): Unsubscribe;
}

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Reports the keys that another browser tab changes. */
  onChange(listener: (key: string) => void): Unsubscribe;
}

/** All that the data layer needs from the device it runs on. */
export interface SyncParts {
  apiUrl: string;
  storage: KeyValueStorage;
  secrets: Secrets;
  newId: () => string;
  pictureShelf: PictureShelf;
  fetch: typeof fetch;
  postFile: DeviceFiles['post'];
  WebSocket: new (url: string) => WebSocket;
  /** Runs the work while no other tab holds that name. */
  locks: { hold(name: string, work: () => Promise<void>): Promise<void> };
  /** Reports that the connection may have come or gone. Only the server's answer settles it. */
  network: { onChange(listener: () => void): Unsubscribe };
}

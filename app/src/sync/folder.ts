import { ignore } from './pacing';
import type { KeyValueStorage, SyncParts, Unsubscribe } from './parts';

const MEMBERS = 'members/';

/** Raise one when its values change shape. Raising the outbox's calls for a migration. */
const FORMATS = { account: 1, cache: 1, outbox: 1, drafts: 1, pictures: 1 };

/** One member's stored values of one sort. */
export interface Folder<Value> {
  /** Undefined when it is missing, unreadable or in another format. */
  get(name: string): Promise<Value | undefined>;
  /** Rejects when storage fails, so that a passing fault is not taken for a missing value. */
  entries(): Promise<[name: string, value: Value][]>;
  set(entries: [name: string, value: Value][]): Promise<void>;
  remove(name: string): Promise<void>;
  clear(except?: string[]): Promise<void>;
  onChange(listener: (name: string) => void): Unsubscribe;
}

function memberPrefix(memberId: string | undefined): string {
  return `${MEMBERS}${memberId ?? 'none'}/`;
}

export function openFolder<Value>(
  storage: KeyValueStorage,
  memberId: string | undefined,
  sort: keyof typeof FORMATS,
): Folder<Value> {
  const prefix = `${memberPrefix(memberId)}${sort}/`;
  const format = FORMATS[sort];

  async function names(): Promise<string[]> {
    const keys = await storage.keys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function read(name: string): Promise<Value | undefined> {
    const stored = parseJson<{ format: number; value: Value }>(await storage.get(prefix + name));
    return stored?.format === format ? stored.value : undefined;
  }

  async function entry(name: string): Promise<[string, Value][]> {
    const value = await read(name);
    return value === undefined ? [] : [[name, value]];
  }

  return {
    get: (name) => read(name).catch(ignore),
    entries: async () => (await Promise.all((await names()).map(entry))).flat(),
    set: (entries) =>
      storage.set(
        entries.map(([name, value]) => [prefix + name, JSON.stringify({ format, value })]),
      ),
    remove: (name) => storage.remove([prefix + name]),
    async clear(except = []) {
      const unwanted = (await names()).filter((name) => !except.includes(name));
      await storage.remove(unwanted.map((name) => prefix + name));
    },
    onChange: (listener) =>
      storage.onChange((key) => {
        if (key.startsWith(prefix)) listener(key.slice(prefix.length));
      }),
  };
}

/** Erases what members have left on this device, but for one member's. */
export async function eraseMembers(
  { storage, pictureShelf }: SyncParts,
  exceptId?: string,
): Promise<void> {
  const isKept = (key: string): boolean => !!exceptId && key.startsWith(memberPrefix(exceptId));
  const keys = (await storage.keys()).filter((key) => key.startsWith(MEMBERS) && !isKept(key));
  await storage.remove(keys);
  const pictureIds = keys.flatMap((key) => key.split('/pictures/')[1] ?? []);
  await Promise.all(pictureIds.map((id) => pictureShelf.remove(id)));
}

export function parseJson<Value>(text: string | null | undefined): Value | undefined {
  try {
    return text ? (JSON.parse(text) as Value) : undefined;
  } catch {
    return undefined;
  }
}

export const keychain = new Map<string, string>();

export function getItemAsync(key: string): Promise<string | null> {
  return Promise.resolve(keychain.get(key) ?? null);
}

export function setItemAsync(key: string, value: string): Promise<void> {
  if (!/^[\w.-]+$/.test(key))
    return Promise.reject(new Error(`The secure store refuses the key ${key}.`));
  keychain.set(key, value);
  return Promise.resolve();
}

export function deleteItemAsync(key: string): Promise<void> {
  keychain.delete(key);
  return Promise.resolve();
}

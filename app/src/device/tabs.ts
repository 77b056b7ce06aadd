// A phone runs one copy of the app, so there are no other tabs to hear from or wait for.

export function onStorageChange(_listener: (key: string) => void): () => void {
  return () => undefined;
}

export const locks = {
  hold: <Result>(_name: string, work: () => Promise<Result>): Promise<Result> => work(),
};

export function isFirstTabTo(_deed: string): Promise<boolean> {
  return Promise.resolve(true);
}

/** A phone gets its new versions from the app store. */
export function useAppUpdates(): void {}

const EVENTS = ['focus', 'blur', 'visibilitychange'];

/** A window that can be seen while the member works in another is not in front. */
export function isInFront(): boolean {
  return document.visibilityState === 'visible' && document.hasFocus();
}

export function onFrontChange(listener: (isInFront: boolean) => void): () => void {
  const report = (): void => listener(isInFront());
  for (const name of EVENTS) window.addEventListener(name, report);
  return () => {
    for (const name of EVENTS) window.removeEventListener(name, report);
  };
}

/** `45 sec`, `3 min 5 sec`, `1 hr 2 min` */
export function formatCallLength(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const rest = hours ? 0 : seconds % 60;
  const parts = [hours && `${hours} hr`, minutes && `${minutes} min`, rest && `${rest} sec`];
  return parts.filter(Boolean).join(' ') || '0 sec';
}

/** `3:05`, for a time that is running. */
export function formatTimer(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

export function apiUrl(): string {
  return (process.env.EXPO_PUBLIC_API_URL || location.origin).replace(/\/$/, '');
}

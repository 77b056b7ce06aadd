const LOOPBACK = ['localhost', '127.0.0.1'];
const NETWORK_ADDRESS = /^http:\/\/\d+(\.\d+){3}(?=:)/;

export function apiUrl(): string {
  const url = (process.env.EXPO_PUBLIC_API_URL || location.origin).replace(/\/$/, '');
  // Phones need this computer's network address. Its own browser does not, and may not reach it.
  return LOOPBACK.includes(location.hostname)
    ? url.replace(NETWORK_ADDRESS, `http://${location.hostname}`)
    : url;
}

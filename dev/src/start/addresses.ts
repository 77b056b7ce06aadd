import { PRODUCT_NAME } from '@sbm/contract';
import type { DevServer } from '../dev-server.ts';

type Address = [name: string, url: string, use: string];

export function portOf(server: DevServer): string {
  return new URL(server.url).port || '80';
}

export function devPageAddress(server: DevServer): Address {
  const url = `http://localhost:${portOf(server)}/dev`;
  return ['Start here', url, "sign-in codes, the customer's phone, sample data"];
}

export function printAddresses(addresses: Address[]): void {
  const width = Math.max(...addresses.map(([, url]) => url.length));
  const rows = addresses.map(
    ([name, url, use]) => `  ${name.padEnd(12)}${url.padEnd(width)}  ${use}`,
  );
  console.log(['', `${PRODUCT_NAME} (Ctrl-C stops it)`, '', ...rows, ''].join('\n'));
}

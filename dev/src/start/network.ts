import { networkInterfaces } from 'node:os';

/** Adapters of containers, virtual machines and VPNs, which no phone shares. */
const VIRTUAL =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tailscale|wg|zt)/i;
const PRIVATE = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;
const SELF_ASSIGNED = /^169\.254\./;

/** This computer's address for a phone on the same network, if it is on one. */
export function localNetworkAddress(adapters = networkInterfaces()): string | undefined {
  const addresses = Object.entries(adapters)
    .flatMap(([name, entries = []]) => (VIRTUAL.test(name) ? [] : entries))
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .filter((address) => !SELF_ASSIGNED.test(address));
  return addresses.find((address) => PRIVATE.test(address)) ?? addresses[0];
}

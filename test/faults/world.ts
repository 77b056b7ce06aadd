import { once } from 'node:events';
import pg from 'pg';
import { createDatabase } from '../support/databases.ts';
import { Balancer } from './balancer.ts';
import { Callbacks } from './callbacks.ts';
import { Carrier } from './carrier.ts';
import { foundFirm, handOutPhones, type Firm } from './firm.ts';
import { Provider } from './provider.ts';
import { Servers } from './servers.ts';
import type { Weather } from './weather.ts';

export interface World {
  weather: Weather;
  /** Sees every business. */
  pool: pg.Pool;
  balancer: Balancer;
  callbacks: Callbacks;
  carrier: Carrier;
  provider: Provider;
  servers: Servers;
  firms: Firm[];
}

async function interruption(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) await once(signal, 'abort');
  throw new Error('The run was interrupted');
}

/** Makes a database, servers and businesses for `use`, and removes them afterwards. */
export async function inNewWorld<Result>(
  weather: Weather,
  { businesses, signal }: { businesses: number; signal?: AbortSignal },
  use: (world: World) => Promise<Result>,
): Promise<Result> {
  const database = await createDatabase();
  const pool = new pg.Pool({ connectionString: database.url, max: 1 });
  const balancer = new Balancer(weather);
  const url = await balancer.listen();
  const callbacks = new Callbacks(url, weather);
  const carrier = new Carrier(weather, callbacks);
  const provider = new Provider(weather, callbacks);
  const servers = new Servers({ database, url, balancer, weather, carrier, provider });
  const firms: Firm[] = [];
  carrier.onDelivered = ({ from, body }) =>
    firms.find(({ number }) => number === from)?.keepLink(body);

  async function run(): Promise<Result> {
    while (firms.length < businesses) firms.push(await foundFirm(url, weather, firms.length));
    for (const firm of firms) await handOutPhones(firm);
    return use({ weather, pool, balancer, callbacks, carrier, provider, servers, firms });
  }

  try {
    await servers.startAll();
    return await Promise.race([run(), ...(signal ? [interruption(signal)] : [])]);
  } finally {
    for (const phone of firms.flatMap(({ phones }) => phones)) phone.close();
    await servers.stopAll();
    await Promise.all([balancer.close(), pool.end()]);
    await database.drop();
  }
}

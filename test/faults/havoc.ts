import { setTimeout as sleep } from 'node:timers/promises';
import type { Dice } from './dice.ts';
import type { Phone } from './phone.ts';
import { SERVER_NAMES } from './servers.ts';
import type { World } from './world.ts';

type Fault = (world: World, dice: Dice) => Promise<unknown> | void;

function somePhones({ firms }: World, dice: Dice): Phone[] {
  const phones = firms.flatMap((firm) => firm.phones);
  const first = dice.below(6);
  return phones.filter((_, index) => index % 6 === first);
}

const killServer: Fault = async ({ servers, weather }, dice) => {
  const name = dice.pick(SERVER_NAMES);
  await servers.kill(name);
  weather.count('servers killed');
  await servers.start(name);
};

const dropConnections: Fault = ({ balancer }) => balancer.dropConnections();

const cutDatabase: Fault = async ({ servers, weather }, dice) => {
  const names = dice.oneIn(4) ? SERVER_NAMES : [dice.pick(SERVER_NAMES)];
  for (const name of names)
    weather.count('database connections cut', await servers.cutDatabaseConnections(name));
};

const loseSignal: Fault = async (world, dice) => {
  const phones = somePhones(world, dice);
  for (const phone of phones) phone.setSignal(false);
  world.weather.count('signals lost', phones.length);
  await sleep(dice.below(600));
  for (const phone of phones) phone.setSignal(true);
};

const killApps: Fault = (world, dice) => {
  const phones = somePhones(world, dice);
  world.weather.count('apps killed', phones.length);
  return Promise.all(phones.map((phone) => phone.restart()));
};

/** The faults that go with each kill. The drop after it gives the new server its share of the work. */
export const ROUND = [killServer, dropConnections, loseSignal, cutDatabase, killApps];

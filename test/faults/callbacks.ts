import { setTimeout as sleep } from 'node:timers/promises';
import { exchange } from './exchange.ts';
import type { Weather } from './weather.ts';

const TRIES = 3;

/** How the carrier and the payment provider call back: late, twice, out of order or never. */
export class Callbacks {
  underWay = 0;

  constructor(
    private readonly url: string,
    private readonly weather: Weather,
  ) {}

  /** Resolves when the copy that goes at once, if there is one, has had its first try. */
  async make(path: string, body: object, onAcknowledged?: () => void): Promise<void> {
    const { weather } = this;
    const deliver = async (delay: number, triesLeft = TRIES): Promise<void> => {
      this.underWay++;
      if (delay) await sleep(delay);
      if (await this.post(path, body)) onAcknowledged?.();
      else if (triesLeft > 1) later(triesLeft - 1);
      this.underWay--;
    };
    const later = (tries?: number): void => void deliver(1 + weather.dice.below(1500), tries);

    if (weather.strikes('callbacks lost', 50)) return;
    if (weather.strikes('callbacks repeated', 12)) later();
    if (weather.strikes('callbacks repeated', 25)) void deliver(0);
    if (weather.strikes('callbacks delayed', 6)) later();
    else await deliver(0);
  }

  private post(path: string, body: object): Promise<boolean> {
    const headers = { 'content-type': 'application/json' };
    const asked = { url: this.url + path, method: 'POST', headers, body: JSON.stringify(body) };
    return exchange(this.weather, asked).then(
      ({ status }) => status === 200,
      () => false,
    );
  }
}

import { hash } from 'node:crypto';

/** The same seed gives the same rolls. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: string) {}

  /** Dice whose rolls do not depend on how often these were rolled. */
  for(name: string | number): Dice {
    return new Dice(`${this.seed}/${name}`);
  }

  below(limit: number): number {
    return hash('sha1', `${this.seed} ${this.rolls++}`, 'buffer').readUInt32BE() % limit;
  }

  oneIn(times: number): boolean {
    return this.below(times) === 0;
  }

  pick<Item>(items: readonly [Item, ...Item[]]): Item;
  pick<Item>(items: readonly Item[]): Item | undefined;
  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.below(items.length)];
  }
}

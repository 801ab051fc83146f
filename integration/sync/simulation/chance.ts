import { createHash } from 'node:crypto';

/** Choices that depend on the seed alone, so that a failing run can be replayed. */
export class Chance {
  private draws = 0;

  constructor(private readonly seed: number) {}

  below(limit: number): number {
    return createHash('md5').update(`${this.seed} ${this.draws++}`).digest().readUInt32BE() % limit;
  }

  pick<Option>(options: readonly Option[]): Option {
    return options[this.below(options.length)]!;
  }

  weighted<Option>(options: readonly [weight: number, Option][]): Option {
    return this.pick(options.flatMap(([weight, option]) => Array<Option>(weight).fill(option)));
  }
}

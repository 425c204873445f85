import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Dice {
  between(least: number, most: number): number;
  chance(percent: number): boolean;
  oneOf<Item>(items: readonly Item[]): Item | undefined;
}

export function seededDice(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  const between: Dice['between'] = (least, most) => uniformInt(generator, least, most);
  return {
    between,
    chance: (percent) => between(1, 100) <= percent,
    oneOf: (items) => items[between(0, Math.max(0, items.length - 1))],
  };
}

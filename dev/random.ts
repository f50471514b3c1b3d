import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const nextFraction = () => uniformFloat64(generator);
  /** Both bounds are inclusive. */
  const nextInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(nextFraction() * (maximum - minimum + 1));

  function pickOne<Item>(items: readonly Item[]): Item {
    const item = items[nextInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('pickOne needs a non-empty `items` array');
    return item;
  }
  return { nextFraction, nextInteger, pickOne };
}

export type Random = ReturnType<typeof createRandom>;

import { hash } from 'node:crypto';

/** Random choices that follow from the seed alone. */
export function createDice(seed) {
  let throws = 0;
  const fraction = () =>
    hash('sha256', `${seed}:${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));

  return {
    between,
    chance: share => fraction() < share,
    pick: choices => choices[between(0, choices.length - 1)],

    /**
     * Deals names from a deck with `copies[name]` of each, and refills it only when it is
     * empty, so that even a short run meets every one.
     */
    deck(copies) {
      let left = [];
      return () => {
        if (left.length === 0) {
          left = Object.entries(copies).flatMap(([name, count]) =>
            Array(count).fill(name),
          );
        }
        return left.splice(between(0, left.length - 1), 1)[0];
      };
    },
  };
}

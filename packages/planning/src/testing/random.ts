// The constants of the Park-Miller generator.
const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

export interface Random {
  /** Returns a number in [min, max). */
  drawNumber(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  pickItem<const Item>(items: readonly Item[]): Item;
}

/** The same `seed`, a positive integer, gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;
  function drawNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  return {
    drawNumber,
    drawBoolean: (probability) => drawNumber(0, 1) < probability,
    pickItem(items) {
      const item = items[Math.floor(drawNumber(0, items.length))];
      if (item === undefined) throw new RangeError("items must not be empty");
      return item;
    },
  };
}

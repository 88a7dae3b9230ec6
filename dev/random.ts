export interface Random {
  /** Uniform in (0, 1). */
  getFraction(): number;
  /** Standard normal. */
  getNormal(): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The MINSTD generator, so that every run generates the same data. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  return {
    getFraction,
    getNormal: () =>
      Math.sqrt(-2 * Math.log(getFraction())) * Math.cos(2 * Math.PI * getFraction()),
    pickItem(items) {
      const item = items[Math.floor(getFraction() * items.length)];
      if (item === undefined) throw new Error('items must not be empty.');
      return item;
    },
  };
}

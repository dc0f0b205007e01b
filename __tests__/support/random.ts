/** A seeded random number generator (the Lehmer generator MINSTD), so that a run can be repeated. */
export function createRandom(seed: number) {
  const MODULUS = 2_147_483_647;
  const MULTIPLIER = 48_271;
  // Squared, because the sequences of seeds that are multiples of each other are correlated.
  let state = ((seed + MULTIPLIER) ** 2 % (MODULUS - 1)) + 1;

  /** Returns a number above 0 and below 1. */
  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    getNumber: (min: number, max: number) => min + getFraction() * (max - min),
    hasChance: (probability: number) => getFraction() < probability,
    pick: <Item>(items: readonly Item[]) =>
      items[Math.floor(getFraction() * items.length)],
    /** Uses the Box-Muller transform. */
    getLogNormal(median: number, sigma: number) {
      const radius = Math.sqrt(-2 * Math.log(getFraction()));
      const normal = radius * Math.cos(2 * Math.PI * getFraction());
      return median * Math.exp(sigma * normal);
    },
  };
}

export type Random = ReturnType<typeof createRandom>;

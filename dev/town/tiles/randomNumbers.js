/** Returns `getRandom(min, max)`, a Lehmer generator, so that every build draws the same town. */
export function createRandomGenerator(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return function getRandom(min, max) {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

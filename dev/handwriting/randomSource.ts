import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a uniformly distributed number from `min` to `max`. */
export type RandomSource = (min: number, max: number) => number;

export function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  // Without a jump, the first outputs of neighbouring seeds are correlated.
  generator.jump();
  return (min, max) => min + (max - min) * uniformFloat64(generator);
}

/** A Lehmer generator with a fixed seed, so that every run seeds the same data. */
let state = 20_270_108

/** Returns an integer from `min` to `max`, both inclusive. */
export function generateInteger(min: number, max: number): number {
  state = (state * 48_271) % 2_147_483_647
  return min + (state % (max - min + 1))
}

export function generateChance(percent: number): boolean {
  return generateInteger(1, 100) <= percent
}

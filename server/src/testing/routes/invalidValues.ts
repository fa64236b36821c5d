import fc from "fast-check"

/** Values that a schema, JavaScript or PostgreSQL may handle differently. */
const BOUNDARY_VALUES: unknown[] = [
  "",
  "a\0b",
  "a\ud800b",
  "\u0301",
  "%_\\'\"{,}",
  "😀".repeat(60),
  "9".repeat(25),
  "x".repeat(3000),
  "00000000-0000-0000-0000-000000000000",
  "2027-02-30",
  "0000-01-01",
  "2999-12-31",
  "0000-01-01T00:00:00.000Z",
  "24:00",
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  null,
  false,
  [],
  ["a", "b"],
  { toString: null },
]

/** The boundary values, and random ones that are the same for each `seed`. */
export function generateInvalidValues(seed: number): unknown[] {
  const arbitrary = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.jsonValue({ maxDepth: 2 })
  )
  return [...BOUNDARY_VALUES, ...fc.sample(arbitrary, { seed, numRuns: 4 })]
}

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null
}

/** The key path of each value in `container`; of an array, the first element. */
export function listValuePaths(container: unknown): string[][] {
  if (!isContainer(container)) {
    return []
  }
  const entries = Object.entries(
    Array.isArray(container) ? container.slice(0, 1) : container
  )
  return entries.flatMap(([key, value]) => [
    [key],
    ...listValuePaths(value).map((path) => [key, ...path]),
  ])
}

/** Returns a copy of `container` that has `value` at `path`. */
export function replaceValue<Container>(
  container: Container,
  [key, ...path]: string[],
  value: unknown
): Container {
  if (key === undefined || !isContainer(container)) {
    return value as Container
  }
  const copy = Array.isArray(container) ? [...container] : { ...container }
  return Object.assign(copy, {
    [key]: replaceValue(container[key], path, value),
  }) as Container
}

import truncate from "lodash/truncate"

const MAX_INLINE_NAME_LENGTH = 40

/** For a name in a sentence, whose end `numberOfLines` would cut instead. */
export function truncateName(name: string): string {
  return truncate(name, {
    length: MAX_INLINE_NAME_LENGTH,
    separator: " ",
    omission: "…",
  })
}

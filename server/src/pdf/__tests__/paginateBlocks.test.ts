import { expect, it } from "vitest"

import type { Block } from "../layout"
import { paginateBlocks } from "../paginateBlocks"

/** Each block is 30 high, and a page 100. */
function listOffsetsByPage(overrides: Partial<Block>[]) {
  const blocks = overrides.map((block) => ({ height: 30, draw() {}, ...block }))
  return Array.from(paginateBlocks(blocks, 100), (page) =>
    page.map(({ offset }) => offset)
  )
}

it("omits a block's margin at the top of a page", () => {
  expect(listOffsetsByPage([{}, { marginTop: 8 }, { marginTop: 8 }])).toEqual([
    [0, 38],
    [0],
  ])
})

it.each([
  [{ keepsWithNext: true }, {}],
  [{}, { keepsWithPrevious: true }],
])("does not break the page between %j and %j", (third, fourth) => {
  expect(listOffsetsByPage([{}, {}, third, fourth])).toEqual([
    [0, 30],
    [0, 30],
  ])
})

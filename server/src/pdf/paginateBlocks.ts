import type { Block } from "./layout"

/** `offset` is the distance from the top of the page's content. */
export type PositionedBlock = { block: Block; offset: number }

/** Groups each block with those that must share its page. */
function* groupBlocks(blocks: Iterable<Block>): Generator<Block[]> {
  let group: Block[] = []
  for (const block of blocks) {
    if (!block.keepsWithPrevious && !group.at(-1)?.keepsWithNext) {
      yield group
      group = []
    }
    group.push(block)
  }
  yield group
}

function getUsedHeight(page: PositionedBlock[]): number {
  const last = page.at(-1)
  return last ? last.offset + last.block.height : 0
}

function appendBlocks(
  page: PositionedBlock[],
  blocks: Block[]
): PositionedBlock[] {
  const result = [...page]
  for (const block of blocks) {
    const marginTop = result.length > 0 ? (block.marginTop ?? 0) : 0
    result.push({ block, offset: getUsedHeight(result) + marginTop })
  }
  return result
}

export function* paginateBlocks(
  blocks: Iterable<Block>,
  pageHeight: number
): Generator<PositionedBlock[]> {
  let page: PositionedBlock[] = []
  for (const group of groupBlocks(blocks)) {
    const extendedPage = appendBlocks(page, group)
    if (page.length === 0 || getUsedHeight(extendedPage) <= pageHeight) {
      page = extendedPage
    } else {
      yield page
      const header = group[0]?.repeatedHeader
      page = appendBlocks([], header ? [header, ...group] : group)
    }
  }
  yield page
}

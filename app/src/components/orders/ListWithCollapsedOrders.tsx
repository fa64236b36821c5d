import { ExpandButton } from "components/controls/ExpandButton"
import { List } from "components/lists/List"
import type { CollapsedOrders } from "hooks/useCollapsedOrders"
import type { ReactElement } from "react"

const TOGGLE = "toggle"

type ListWithCollapsedOrdersProps<Row> = {
  rows: Row[]
  section: CollapsedOrders
  sectionTitle: string
  /** The rows of `section.orders`. */
  sectionRows: Row[]
  renderRow: (row: Row) => ReactElement
  header?: ReactElement
  onRefresh: () => unknown
}

/** Lists `rows`, then a button that expands `section` if it has any orders. */
export function ListWithCollapsedOrders<
  Row extends { kind: string; key: string },
>({
  rows,
  section,
  sectionTitle,
  sectionRows,
  renderRow,
  header,
  onRefresh,
}: ListWithCollapsedOrdersProps<Row>): ReactElement {
  const items: (Row | typeof TOGGLE)[] = [...rows]
  if (sectionRows.length > 0) {
    items.push(TOGGLE)
  }
  if (section.isExpanded) {
    items.push(...sectionRows)
  }

  const toggle = (
    <ExpandButton
      label={sectionTitle}
      isExpanded={section.isExpanded}
      onChange={section.setIsExpanded}
    />
  )
  return (
    <List
      data={items}
      keyExtractor={(item) => (item === TOGGLE ? TOGGLE : item.key)}
      getItemType={(item) => (item === TOGGLE ? TOGGLE : item.kind)}
      renderItem={({ item }) => (item === TOGGLE ? toggle : renderRow(item))}
      onRefresh={onRefresh}
      onEndReached={section.loadNextPage}
      ListHeaderComponent={header}
    />
  )
}

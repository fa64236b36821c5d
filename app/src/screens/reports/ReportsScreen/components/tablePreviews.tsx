import type { Report } from "@matula/domain/reports/schemas"
import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { SectionContent } from "components/feedback/SectionContent"
import { renderDatedOrder } from "components/orders/OrderList"
import { useReportFilters } from "components/reports/useReportFilters"
import { useOpenOrderList } from "hooks/useOpenOrderList"
import { Fragment, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useListOrdersInfiniteQuery } from "services/api/orders"
import { useListEmployeeCostsInfiniteQuery } from "services/api/reports"

import {
  type Breakdown,
  type BreakdownItem,
  toEmployeeItem,
} from "../../breakdownItems"
import { BreakdownRow } from "../../components/BreakdownRow"
import { TotalRow } from "../../components/TotalRow"
import { styles } from "../styles"

const PREVIEW_ROW_COUNT = 10

type TablePreviewProps<Item> = {
  report: Report
  items: Item[]
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement
  onShowAll: () => void
}

/** A short table ends in its total; a long one, in a button to its own screen. */
function TablePreview<Item extends { id: string }>({
  report,
  items,
  renderItem,
  onShowAll,
}: TablePreviewProps<Item>): ReactElement {
  const { t } = useTranslation()
  return (
    <View>
      {items.slice(0, PREVIEW_ROW_COUNT).map((item, index) => (
        <Fragment key={item.id}>{renderItem(item, items[index - 1])}</Fragment>
      ))}
      <View style={styles.tableEnd}>
        {items.length > PREVIEW_ROW_COUNT ? (
          <Button
            variant="secondary"
            label={t("reports.breakdowns.showAll")}
            onPress={onShowAll}
          />
        ) : (
          <TotalRow report={report} />
        )}
      </View>
    </View>
  )
}

export function BreakdownPreview({
  breakdown,
  ...previewProps
}: {
  report: Report
  breakdown: Breakdown
  items: BreakdownItem[]
}): ReactElement {
  const navigation = useNavigation()
  return (
    <TablePreview
      renderItem={(item) => <BreakdownRow item={item} />}
      onShowAll={() => navigation.navigate("ReportBreakdown", { breakdown })}
      {...previewProps}
    />
  )
}

export function EmployeePreview({ report }: { report: Report }): ReactElement {
  const query = useListEmployeeCostsInfiniteQuery(useReportFilters().filters)
  return (
    <SectionContent query={query}>
      {({ pages: [firstPage] }) => (
        <BreakdownPreview
          report={report}
          breakdown="employee"
          items={firstPage?.items.map(toEmployeeItem) ?? []}
        />
      )}
    </SectionContent>
  )
}

export function OrderPreview({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation()
  const { filters } = useReportFilters()
  const query = useListOrdersInfiniteQuery(filters)
  const openOrderList = useOpenOrderList()
  return (
    <SectionContent query={query}>
      {({ pages: [firstPage] }) => (
        <TablePreview
          report={report}
          items={firstPage?.items ?? []}
          renderItem={renderDatedOrder}
          onShowAll={() => openOrderList(t("orders.title"), filters)}
        />
      )}
    </SectionContent>
  )
}

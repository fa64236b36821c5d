import type { DashboardFront } from "@matula/domain/dashboard/schemas"
import { Notice } from "components/feedback/Notice"
import { Skeleton } from "components/feedback/Skeleton"
import { List } from "components/lists/List"
import { OrderRow } from "components/orders/OrderRow"
import { useOpenReport } from "hooks/useOpenReport"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useListOrdersInfiniteQuery } from "services/api/orders"

import { EarlierOrdersNotice } from "../../components/EarlierOrdersNotice"
import { MonthCostCard } from "../../components/MonthCostCard"
import { OverdueNotice } from "../../components/OverdueNotice"
import { StatusFigures } from "../../components/StatusFigures"
import { styles } from "../../styles"
import { FrontTeams } from "./FrontTeams"

type FrontContentProps = {
  front: DashboardFront
  date: string
  onRefresh: () => unknown
}

/** The figures and the teams show at once; the orders load between them. */
export function FrontContent({
  front,
  date,
  onRefresh,
}: FrontContentProps): ReactElement {
  const { t } = useTranslation()
  const openReport = useOpenReport()
  const frontId = [front.id]
  const { currentData, isError, hasNextPage, fetchNextPage, refetch } =
    useListOrdersInfiniteQuery({
      companyId: [front.companyId],
      frontId,
      startDate: date,
      endDate: date,
    })

  const header = (
    <View style={[styles.header, styles.frontHeader]}>
      <MonthCostCard
        date={date}
        costCents={front.monthCostCents}
        onPress={() => openReport({ period: "thisMonth", frontId })}
      />
      <StatusFigures date={date} totals={front} frontId={frontId} />
      <OverdueNotice
        date={date}
        orderCount={front.overdueOrderCount}
        frontId={frontId}
      />
    </View>
  )
  const footer = (
    <View style={styles.frontFooter}>
      <EarlierOrdersNotice
        date={date}
        orderCount={front.earlierUnfinishedOrderCount}
        frontId={frontId}
      />
      <FrontTeams teams={front.teams} />
    </View>
  )
  const ordersFallback = isError ? (
    <Notice
      tone="neutral"
      message={t("dashboard.front.ordersFailed")}
      actions={[{ label: t("common.retry"), onPress: refetch }]}
    />
  ) : (
    <Skeleton rowCount={2} />
  )

  return (
    <List
      data={currentData?.pages.flatMap((page) => page.items)}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => <OrderRow hidesFront order={item} />}
      onRefresh={() => Promise.all([onRefresh(), refetch()])}
      onEndReached={() => hasNextPage && fetchNextPage()}
      ListHeaderComponent={header}
      ListEmptyComponent={currentData ? null : ordersFallback}
      ListFooterComponent={footer}
    />
  )
}

import type { DashboardFront } from "@matula/domain/dashboard/schemas"
import { SectionContent } from "components/feedback/SectionContent"
import { List } from "components/lists/List"
import { OrderRow } from "components/orders/OrderRow"
import { useOpenReport } from "hooks/useOpenReport"
import type { ReactElement } from "react"
import { View } from "react-native"
import { useListOrdersInfiniteQuery } from "services/api/orders"

import { MonthCostCard } from "../../components/MonthCostCard"
import { OrderNotices } from "../../components/OrderNotices"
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
  const openReport = useOpenReport()
  const frontId = [front.id]
  const query = useListOrdersInfiniteQuery({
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
      <OrderNotices date={date} totals={front} frontId={frontId} />
    </View>
  )
  return (
    <List
      data={query.currentData?.pages.flatMap((page) => page.items)}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => <OrderRow hidesFront order={item} />}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <SectionContent query={query}>{() => null}</SectionContent>
      }
      ListFooterComponent={<FrontTeams teams={front.teams} />}
      ListFooterComponentStyle={styles.frontFooter}
    />
  )
}

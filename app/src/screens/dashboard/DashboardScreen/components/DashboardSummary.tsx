import type { Dashboard } from "@matula/domain/dashboard/schemas"
import { useOpenReport } from "hooks/useOpenReport"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MonthCostCard } from "../../components/MonthCostCard"
import { OrderNotices } from "../../components/OrderNotices"
import { StatusFigures } from "../../components/StatusFigures"
import { styles } from "../../styles"
import { CostShares } from "./CostShares"
import { TeamsNotice } from "./TeamsNotice"

export function DashboardSummary({
  dashboard,
}: {
  dashboard: Dashboard
}): ReactElement {
  const { t } = useTranslation()
  const openReport = useOpenReport()
  const { date, companies, fronts, monthCostCents } = dashboard
  const period = "thisMonth"

  return (
    <View style={styles.header}>
      <MonthCostCard
        date={date}
        costCents={monthCostCents}
        onPress={() => openReport({ period })}
      >
        {companies.length > 1 ? (
          <CostShares
            shares={companies}
            expandLabel={t("dashboard.costByCompany")}
            onPressShare={(id) => openReport({ period, companyId: [id] })}
          />
        ) : (
          <CostShares
            shares={fronts.filter((front) => front.monthCostCents > 0)}
            expandLabel={t("dashboard.costByFront")}
            onPressShare={(id) => openReport({ period, frontId: [id] })}
          />
        )}
      </MonthCostCard>
      <StatusFigures date={date} totals={dashboard} />
      <OrderNotices date={date} totals={dashboard}>
        <TeamsNotice dashboard={dashboard} />
      </OrderNotices>
    </View>
  )
}

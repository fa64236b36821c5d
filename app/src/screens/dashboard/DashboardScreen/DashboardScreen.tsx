import { EmptyState } from "components/feedback/EmptyState"
import { QueryContent } from "components/feedback/QueryContent"
import { TabScreen } from "components/layout/TabScreen"
import { List } from "components/lists/List"
import Trees from "lucide-react-native/icons/trees"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useDashboardQuery } from "../useDashboardQuery"
import { DashboardSummary } from "./components/DashboardSummary"
import { FrontRow } from "./components/FrontRow"
import { listFrontsByUrgency } from "./listFrontsByUrgency"

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation()
  const query = useDashboardQuery()
  return (
    <TabScreen title={t("dashboard.title")}>
      <QueryContent query={query}>
        {(dashboard) => (
          <List
            data={listFrontsByUrgency(dashboard.fronts)}
            keyExtractor={(front) => front.id}
            renderItem={({ item }) => <FrontRow front={item} />}
            onRefresh={query.refetch}
            ListHeaderComponent={<DashboardSummary dashboard={dashboard} />}
            ListEmptyComponent={
              <EmptyState
                icon={Trees}
                title={t("dashboard.empty.title")}
                message={t("dashboard.empty.message")}
              />
            }
          />
        )}
      </QueryContent>
    </TabScreen>
  )
}

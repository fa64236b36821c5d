import { QueryContent } from "components/feedback/QueryContent"
import { TabScreen } from "components/layout/TabScreen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { QueueList } from "./components/QueueList"
import { QueueSubtitle } from "./components/QueueSubtitle"
import { useQueue } from "./useQueue"

export function QueueScreen(): ReactElement {
  const { t } = useTranslation()
  const { query, pendingOrders } = useQueue()
  return (
    <TabScreen title={t("queue.title")} subtitle={<QueueSubtitle />}>
      <QueryContent query={query}>
        {(orders) => (
          <QueueList
            openOrders={orders}
            pendingOrders={pendingOrders}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </TabScreen>
  )
}

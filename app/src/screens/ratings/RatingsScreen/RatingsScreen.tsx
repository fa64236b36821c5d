import { SegmentedControl } from "components/controls/SegmentedControl"
import { QueryContent } from "components/feedback/QueryContent"
import { TabScreen } from "components/layout/TabScreen"
import { Toolbar } from "components/layout/Toolbar"
import { RatingList } from "components/ratings/RatingList"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"

import { useUnratedOrders } from "../useUnratedOrders"
import { UnratedOrderList } from "./components/UnratedOrderList"

export function RatingsScreen(): ReactElement {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const { companyIds } = useSelectedCompany()
  const { query, recentOrders, olderOrderFilters } = useUnratedOrders()
  const [listName, setListName] = useState<"unrated" | "sent">("unrated")
  const unratedLabel = joinDetails(
    t("ratings.lists.unrated"),
    recentOrders.length > 0 && String(recentOrders.length)
  )

  return (
    <TabScreen title={t("ratings.title")}>
      <Toolbar>
        <SegmentedControl
          accessibilityLabel={t("ratings.lists.label")}
          options={[
            { value: "unrated", label: unratedLabel },
            { value: "sent", label: t("ratings.lists.sent") },
          ]}
          value={listName}
          onChange={setListName}
        />
      </Toolbar>
      {listName === "sent" ? (
        <RatingList
          listName="sent"
          filters={{ companyId: companyIds, createdBy: [user.id] }}
        />
      ) : (
        <QueryContent query={query}>
          {() => (
            <UnratedOrderList
              recentOrders={recentOrders}
              olderOrderFilters={olderOrderFilters}
              onRefresh={query.refetch}
            />
          )}
        </QueryContent>
      )}
    </TabScreen>
  )
}

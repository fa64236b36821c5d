import { formatDateWithWeekday } from "@matula/domain/format/dates"
import { EmptyState } from "components/feedback/EmptyState"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { GroupHeading } from "components/lists/GroupHeading"
import { List } from "components/lists/List"
import upperFirst from "lodash/upperFirst"
import CircleCheck from "lucide-react-native/icons/circle-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"

import { TeamRow } from "../components/TeamRow"
import { listTeamsMissingOrder } from "../listTeamsMissingOrder"
import { useDashboardQuery } from "../useDashboardQuery"

export function MissingOrdersScreen(): ReactElement {
  const { t } = useTranslation()
  const query = useDashboardQuery()
  const date = query.currentData?.date

  return (
    <StackScreen
      title={t("dashboard.missingOrders.title")}
      subtitle={date && upperFirst(formatDateWithWeekday(date))}
    >
      <QueryContent query={query}>
        {({ companies, fronts }) => (
          <List
            data={fronts.flatMap((front) =>
              listTeamsMissingOrder(front).map((team, index) => ({
                front,
                team,
                isFirstOfFront: index === 0,
              }))
            )}
            keyExtractor={({ team }) => team.id}
            renderItem={({ item: { front, team, isFirstOfFront } }) => (
              <>
                {isFirstOfFront && (
                  <GroupHeading
                    title={joinDetails(
                      front.name,
                      companies.length > 1 && front.companyName
                    )}
                  />
                )}
                <TeamRow team={team} />
              </>
            )}
            onRefresh={query.refetch}
            ListEmptyComponent={
              <EmptyState
                icon={CircleCheck}
                tone="success"
                title={t("dashboard.missingOrders.emptyTitle")}
                message={t("dashboard.missingOrders.emptyMessage")}
              />
            }
          />
        )}
      </QueryContent>
    </StackScreen>
  )
}

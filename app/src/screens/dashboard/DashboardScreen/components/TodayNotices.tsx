import type { Dashboard } from "@matula/domain/dashboard/schemas"
import { useNavigation } from "@react-navigation/native"
import { Notice } from "components/feedback/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { OverdueNotice } from "../../components/OverdueNotice"
import { listTeamsMissingOrder } from "../../listTeamsMissingOrder"

/** Today's problems, or the confirmation that there are none. */
export function TodayNotices({
  dashboard: { date, fronts, overdueOrderCount },
}: {
  dashboard: Dashboard
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const teamCount = fronts.flatMap(listTeamsMissingOrder).length
  const hasOrders = fronts.some((front) => front.peopleCount > 0)

  if (hasOrders && overdueOrderCount === 0 && teamCount === 0) {
    return <Notice tone="success" message={t("dashboard.noProblems")} />
  }
  return (
    <>
      <OverdueNotice date={date} orderCount={overdueOrderCount} />
      {teamCount > 0 && (
        <Notice
          message={t("dashboard.missingOrders.notice", { count: teamCount })}
          onPress={() => navigation.navigate("MissingOrders")}
        />
      )}
    </>
  )
}

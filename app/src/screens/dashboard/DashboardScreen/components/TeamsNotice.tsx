import type { Dashboard } from "@matula/domain/dashboard/schemas"
import { useNavigation } from "@react-navigation/native"
import { Notice } from "components/feedback/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { listTeamsMissingOrder } from "../../listTeamsMissingOrder"

/** The teams that have not ordered, or the confirmation that all are on time. */
export function TeamsNotice({
  dashboard: { fronts, overdueOrderCount },
}: {
  dashboard: Dashboard
}): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const teamCount = fronts.flatMap(listTeamsMissingOrder).length
  const hasOrders = fronts.some((front) => front.peopleCount > 0)

  if (teamCount > 0) {
    return (
      <Notice
        message={t("dashboard.missingOrders.notice", { count: teamCount })}
        onPress={() => navigation.navigate("MissingOrders")}
      />
    )
  }
  if (hasOrders && overdueOrderCount === 0) {
    return <Notice tone="success" message={t("dashboard.noProblems")} />
  }
  return null
}

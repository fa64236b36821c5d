import { formatPeriod } from "@matula/domain/format/dates"
import type { StaticScreenProps } from "@react-navigation/native"
import { StackScreen } from "components/layout/StackScreen"
import { RatingFeed } from "components/ratings/RatingFeed"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import {
  parseRouteParams,
  type RouteParams,
} from "navigation/filterRouteParams"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function SupplierRatingsScreen({
  route: { params = {} },
}: StaticScreenProps<RouteParams | undefined>): ReactElement {
  const { t } = useTranslation()
  const { companyIds } = useSelectedCompany()
  const filters = parseRouteParams(params)
  const { startDate, endDate } = filters ?? {}

  return (
    <StackScreen
      title={(filters && params.title) ?? t("ratings.title")}
      subtitle={startDate && endDate && formatPeriod({ startDate, endDate })}
    >
      <RatingFeed
        filters={{ companyId: companyIds, ...filters }}
        complianceTitle={t("ratings.compliance.periodTitle")}
      />
    </StackScreen>
  )
}

import { addCalendarDays } from "@matula/domain/time/calendar"
import { TabScreen } from "components/layout/TabScreen"
import { RatingFeed } from "components/ratings/RatingFeed"
import { useClock } from "hooks/useClock"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useNewRatings } from "./useNewRatings"

const COMPLIANCE_DAY_COUNT = 30

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const companyId = useSelectedCompany().companyIds
  const newRatings = useNewRatings()
  const startDate = addCalendarDays(today, 1 - COMPLIANCE_DAY_COUNT)

  return (
    <TabScreen title={t("ratings.title")}>
      <RatingFeed
        filters={{ companyId }}
        complianceFilters={{ companyId, startDate }}
        complianceTitle={t("ratings.compliance.recentTitle", {
          count: COMPLIANCE_DAY_COUNT,
        })}
        newRatings={newRatings}
      />
    </TabScreen>
  )
}

import { frontKindLabels } from "@matula/domain/format/labels"
import type { StaticScreenProps } from "@react-navigation/native"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { MissingRecord } from "components/organization/MissingRecord"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

import { useDashboardQuery } from "../useDashboardQuery"
import { FrontContent } from "./components/FrontContent"

export function FrontDashboardScreen({
  route,
}: StaticScreenProps<{ frontId: string }>): ReactElement {
  const { t } = useTranslation()
  const query = useDashboardQuery()
  const front = query.currentData?.fronts.find(
    ({ id }) => id === route.params.frontId
  )

  return (
    <StackScreen
      title={front?.name ?? t("common.front")}
      subtitle={
        front &&
        joinDetails(
          truncateName(front.companyName),
          frontKindLabels[front.kind]
        )
      }
    >
      <QueryContent query={query}>
        {({ date }) =>
          front ? (
            <FrontContent front={front} date={date} onRefresh={query.refetch} />
          ) : (
            <MissingRecord isFetching={query.isFetching} />
          )
        }
      </QueryContent>
    </StackScreen>
  )
}

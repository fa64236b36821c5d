import type { StaticScreenProps } from "@react-navigation/native"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { MissingRecord } from "components/organization/MissingRecord"
import { useOrganizationQuery } from "hooks/useOrganizationQuery"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { FrontForm } from "./components/FrontForm"

export function FrontFormScreen({
  route,
}: StaticScreenProps<{ frontId?: string } | undefined>): ReactElement {
  const { t } = useTranslation()
  const query = useOrganizationQuery()
  const frontId = route.params?.frontId
  const front = query.currentData?.fronts.find(({ id }) => id === frontId)
  return (
    <StackScreen
      title={
        frontId ? t("organization.front.edit") : t("organization.front.new")
      }
    >
      <QueryContent query={query}>
        {(organization) =>
          frontId && !front ? (
            <MissingRecord isFetching={query.isFetching} />
          ) : (
            <FrontForm organization={organization} front={front} />
          )
        }
      </QueryContent>
    </StackScreen>
  )
}

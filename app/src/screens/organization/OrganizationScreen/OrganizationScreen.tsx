import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { QueryContent } from "components/feedback/QueryContent"
import { Footer } from "components/layout/Footer"
import { TabScreen } from "components/layout/TabScreen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useOrganizationQuery } from "../useOrganizationQuery"
import { OrganizationList } from "./components/OrganizationList"

export function OrganizationScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useOrganizationQuery()
  return (
    <TabScreen title={t("organization.title")}>
      <QueryContent query={query}>
        {(organization) => (
          <OrganizationList
            organization={organization}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      <Footer>
        <Button
          label={t("organization.front.new")}
          onPress={() => navigation.navigate("FrontForm")}
        />
      </Footer>
    </TabScreen>
  )
}

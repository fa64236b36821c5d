import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { QueryContent } from "components/feedback/QueryContent"
import { SearchableListFooter } from "components/layout/SearchableListFooter"
import { TabScreen } from "components/layout/TabScreen"
import { useOrganizationQuery } from "hooks/useOrganizationQuery"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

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
      <SearchableListFooter>
        <Button
          label={t("organization.front.new")}
          onPress={() => navigation.navigate("FrontForm")}
        />
      </SearchableListFooter>
    </TabScreen>
  )
}

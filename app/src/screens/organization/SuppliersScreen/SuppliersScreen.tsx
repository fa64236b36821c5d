import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { QueryContent } from "components/feedback/QueryContent"
import { Footer } from "components/layout/Footer"
import { StackScreen } from "components/layout/StackScreen"
import { useOrganizationQuery } from "hooks/useOrganizationQuery"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SupplierList } from "./components/SupplierList"

/** With a `frontId`, it separates the suppliers that serve that front from the rest. */
export function SuppliersScreen({
  route,
}: StaticScreenProps<{ frontId?: string } | undefined>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useOrganizationQuery()
  const front = query.currentData?.fronts.find(
    ({ id }) => id === route.params?.frontId
  )
  return (
    <StackScreen
      title={t("organization.suppliers.title")}
      subtitle={front?.name}
    >
      <QueryContent query={query}>
        {(organization) => (
          <SupplierList
            organization={organization}
            front={front}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      <Footer>
        <Button
          label={t("organization.supplier.new")}
          onPress={() =>
            navigation.navigate("SupplierForm", front && { frontId: front.id })
          }
        />
      </Footer>
    </StackScreen>
  )
}

import type { StaticScreenProps } from "@react-navigation/native"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { MissingRecord } from "components/organization/MissingRecord"
import { useOrganizationQuery } from "hooks/useOrganizationQuery"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SupplierForm } from "./components/SupplierForm"

type SupplierFormParams = { supplierId?: string; frontId?: string } | undefined

export function SupplierFormScreen({
  route,
}: StaticScreenProps<SupplierFormParams>): ReactElement {
  const { t } = useTranslation()
  const query = useOrganizationQuery()
  const { supplierId, frontId } = route.params ?? {}
  const supplier = query.currentData?.suppliers.find(
    ({ id }) => id === supplierId
  )
  return (
    <StackScreen
      title={
        supplierId
          ? t("organization.supplier.edit")
          : t("organization.supplier.new")
      }
    >
      <QueryContent query={query}>
        {(organization) =>
          supplierId && !supplier ? (
            <MissingRecord isFetching={query.isFetching} />
          ) : (
            <SupplierForm
              organization={organization}
              supplier={supplier}
              initialFrontId={frontId}
            />
          )
        }
      </QueryContent>
    </StackScreen>
  )
}

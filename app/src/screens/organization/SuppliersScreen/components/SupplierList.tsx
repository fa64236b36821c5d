import { coversFront } from "@matula/domain/access/scope"
import type { Front } from "@matula/domain/fronts/schemas"
import type { Supplier } from "@matula/domain/suppliers/schemas"
import { Caption } from "components/display/Caption"
import { SectionTitle } from "components/display/SectionTitle"
import { EmptyState } from "components/feedback/EmptyState"
import { List } from "components/lists/List"
import Store from "lucide-react-native/icons/store"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Organization } from "services/api/organization"

import { styles } from "../styles"
import { OtherSupplierRow } from "./OtherSupplierRow"
import { SupplierRow } from "./SupplierRow"

const SECTIONS = ["active", "serving", "others", "inactive"] as const

type SupplierListProps = {
  organization: Organization
  front: Front | undefined
  onRefresh: () => unknown
}

function getSection(
  supplier: Supplier,
  front: Front | undefined
): (typeof SECTIONS)[number] {
  if (!supplier.active) {
    return "inactive"
  }
  if (!front) {
    return "active"
  }
  return coversFront(supplier.frontIds, front.id) ? "serving" : "others"
}

export function SupplierList({
  organization,
  front,
  onRefresh,
}: SupplierListProps): ReactElement {
  const { t } = useTranslation()
  const rows = SECTIONS.flatMap((section) =>
    organization.suppliers
      .filter((supplier) => getSection(supplier, front) === section)
      .map((supplier, index) => ({
        supplier,
        section,
        isFirstInSection: index === 0,
      }))
  )

  return (
    <List
      data={rows}
      keyExtractor={(row) => row.supplier.id}
      renderItem={({ item: { supplier, section, isFirstInSection } }) => (
        <>
          {isFirstInSection && section !== "active" && (
            <View style={styles.heading}>
              <SectionTitle
                title={t(`organization.suppliers.sections.${section}`)}
              />
              {section === "serving" && (
                <Caption>{t("organization.suppliers.frontHint")}</Caption>
              )}
            </View>
          )}
          {front && section === "others" ? (
            <OtherSupplierRow
              supplier={supplier}
              fronts={organization.fronts}
              front={front}
            />
          ) : (
            <SupplierRow
              supplier={supplier}
              organization={organization}
              front={front}
            />
          )}
        </>
      )}
      onRefresh={onRefresh}
      ListEmptyComponent={
        <EmptyState
          icon={Store}
          title={t("organization.suppliers.emptyTitle")}
          message={t("organization.suppliers.emptyMessage")}
        />
      }
    />
  )
}

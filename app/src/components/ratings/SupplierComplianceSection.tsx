import type {
  ComplianceQuery,
  ComplianceReport,
} from "@matula/domain/ratings/schemas"
import { useNavigation } from "@react-navigation/native"
import { ExpandButton } from "components/controls/ExpandButton"
import { TextButton } from "components/controls/TextButton"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { SectionTitle } from "components/display/SectionTitle"
import { SectionContent } from "components/feedback/SectionContent"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { toRouteParams } from "navigation/filterRouteParams"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useGetComplianceQuery } from "services/api/ratings"
import { layout } from "styles/layout"
import { joinDetails } from "utils/joinDetails"

import { ComplianceChart } from "./ComplianceChart"

const COLLAPSED_CARD_COUNT = 4

type SupplierCardProps = {
  compliance: ComplianceReport["bySupplier"][number]
  filters: ComplianceQuery
}

function SupplierCard({
  compliance,
  filters,
}: SupplierCardProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasSeveralCompanies = useSelectedCompany().companyIds.length > 1
  const companyName = hasSeveralCompanies ? compliance.companyName : undefined

  function openRatings(): void {
    navigation.navigate("SupplierRatings", {
      title: compliance.supplierName,
      ...toRouteParams({
        ...filters,
        companyId: [compliance.companyId],
        supplierId: [compliance.supplierId],
      }),
    })
  }

  return (
    <Card variant="outlined" style={styles.card}>
      <ComplianceChart
        title={compliance.supplierName}
        subtitle={companyName}
        compliance={compliance}
      />
      <TextButton
        label={t("ratings.compliance.open")}
        accessibilityLabel={t("ratings.compliance.openLabel", {
          supplier: joinDetails(compliance.supplierName, companyName),
        })}
        trailingIcon={ChevronRight}
        onPress={openRatings}
      />
    </Card>
  )
}

export function SupplierComplianceSection({
  filters,
}: {
  filters: ComplianceQuery
}): ReactElement {
  const { t } = useTranslation()
  const query = useGetComplianceQuery(filters)
  const [isExpanded, setIsExpanded] = useState(false)
  const supplierCount = query.currentData?.bySupplier.length ?? 0
  const cardCount = isExpanded ? supplierCount : COLLAPSED_CARD_COUNT
  return (
    <View style={layout.stack}>
      <SectionTitle title={t("ratings.compliance.sectionTitle")} />
      <SectionContent query={query}>
        {({ bySupplier }) =>
          bySupplier.length === 0 ? (
            <Caption>{t("ratings.compliance.empty")}</Caption>
          ) : (
            bySupplier
              .slice(0, cardCount)
              .map((compliance) => (
                <SupplierCard
                  key={`${compliance.companyId}/${compliance.supplierId}`}
                  compliance={compliance}
                  filters={filters}
                />
              ))
          )
        }
      </SectionContent>
      {supplierCount > COLLAPSED_CARD_COUNT && (
        <ExpandButton
          label={
            isExpanded
              ? t("ratings.compliance.showFewer")
              : t("ratings.compliance.showAll", { supplierCount })
          }
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 0 } })

import { formatCurrency } from "@matula/domain/format/numbers"
import { UNFINISHED_STATUSES } from "@matula/domain/orders/status"
import {
  getPickupLabel,
  listStatementSections,
  type StatementGroup,
  sumLineCents,
} from "@matula/domain/reports/statement"
import { AmountRow } from "components/display/AmountRow"
import { Caption } from "components/display/Caption"
import { Text } from "components/display/Text"
import { Notice } from "components/feedback/Notice"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { colors, spacing } from "styles/tokens"

import { StatementLineRow } from "./StatementLineRow"
import { useOpenReportOrders } from "./useOpenReportOrders"

/** Each side reads the other's name first. */
function GroupHeading({ group }: { group: StatementGroup }): ReactElement {
  const [title, subtitle] =
    useSelectedCompany().role === "restaurant"
      ? [group.companyName, group.supplierName]
      : [group.supplierName, group.companyName]
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {title}
      </Text>
      <View style={layout.row}>
        <Caption numberOfLines={2} style={layout.fill}>
          {subtitle}
        </Caption>
        <Text variant="bodyBold">
          {formatCurrency(sumLineCents(group.lines))}
        </Text>
      </View>
    </View>
  )
}

export function StatementGroupView({
  group,
}: {
  group: StatementGroup
}): ReactElement {
  const { t } = useTranslation()
  const openOrders = useOpenReportOrders()

  function openNotPickedUpOrders(): void {
    openOrders(t("reports.notPickedUpOrders"), {
      companyId: [group.companyId],
      supplierId: [group.supplierId],
      status: UNFINISHED_STATUSES,
    })
  }

  return (
    <View style={styles.group}>
      <GroupHeading group={group} />
      {listStatementSections(group).map(({ isPickedUp, lines }) => (
        <View key={String(isPickedUp)}>
          <Text
            role="heading"
            variant="captionStrong"
            color={isPickedUp ? "textSecondary" : "warning"}
          >
            {isPickedUp
              ? t("reports.pickedUpOrders")
              : t("reports.notPickedUpOrders")}
          </Text>
          {lines.map((line) => (
            <StatementLineRow
              key={`${line.meal}/${line.unitPriceCents}`}
              line={line}
            />
          ))}
          <View style={styles.subtotal}>
            <AmountRow
              isTotal
              label={t("reports.statement.subtotal", {
                label: getPickupLabel(isPickedUp).toLowerCase(),
              })}
              value={formatCurrency(sumLineCents(lines))}
            />
          </View>
          {!isPickedUp && (
            <Notice
              message={t("reports.statement.showNotPickedUp")}
              onPress={openNotPickedUpOrders}
            />
          )}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingBottom: spacing.lg },
  heading: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceMuted,
  },
  subtotal: { paddingVertical: spacing.sm },
})

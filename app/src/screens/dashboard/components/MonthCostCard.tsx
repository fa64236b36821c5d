import { formatMonthName } from "@matula/domain/format/dates"
import { Touchable } from "components/controls/Touchable"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Icon } from "components/display/Icon"
import { TotalCost } from "components/reports/TotalCost"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"

import { styles } from "../styles"

type MonthCostCardProps = {
  date: string
  costCents: number
  onPress: () => void
  /** The breakdown of the cost. */
  children?: ReactNode
}

export function MonthCostCard({
  date,
  costCents,
  onPress,
  children,
}: MonthCostCardProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Card style={styles.costCard}>
      <Touchable onPress={() => onPress()}>
        <View style={layout.row}>
          <Caption style={layout.fill}>
            {t("dashboard.monthCost", { month: formatMonthName(date) })}
          </Caption>
          <Icon icon={ChevronRight} color="textSecondary" size={20} />
        </View>
        <TotalCost cents={costCents} />
      </Touchable>
      {children}
    </Card>
  )
}

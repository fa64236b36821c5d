import { TabScreen } from "components/layout/TabScreen"
import { useHasOrdersTab } from "navigation/conditions"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"

import { ExportButton } from "../components/ExportButton"
import { OrderSearchSubtitle } from "./components/OrderSearchSubtitle"
import { ReportContent } from "./components/ReportContent"

/** Below this, the export button's label would truncate the title. */
const MIN_WIDTH_FOR_LABEL = 340

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation()
  const hasOrdersTab = useHasOrdersTab()
  const { width, fontScale } = useWindowDimensions()
  return (
    <TabScreen
      title={t("tabs.Reports")}
      subtitle={hasOrdersTab ? undefined : <OrderSearchSubtitle />}
      action={
        <ExportButton
          initialGrouping="day"
          hasLabel={width / fontScale >= MIN_WIDTH_FOR_LABEL}
        />
      }
    >
      <ReportContent />
    </TabScreen>
  )
}

import { TabScreen } from "components/layout/TabScreen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function EmployeesScreen(): ReactElement {
  const { t } = useTranslation()
  return <TabScreen title={t("tabs.Employees")}>{null}</TabScreen>
}

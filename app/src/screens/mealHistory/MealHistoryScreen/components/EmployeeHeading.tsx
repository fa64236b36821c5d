import type { MealHistory } from "@matula/domain/mealHistory/schemas"
import { Avatar } from "components/display/Avatar"
import { Tag } from "components/display/Tag"
import { RowContent } from "components/lists/RowContent"
import Ban from "lucide-react-native/icons/ban"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"

export function EmployeeHeading({
  employee: { fullName, registration, teamName, active },
}: Pick<MealHistory, "employee">): ReactElement {
  const { t } = useTranslation()
  return (
    <RowContent
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={joinDetails(
        t("common.registration", { registration }),
        active && teamName
      )}
    >
      {active === false && (
        <Tag tone="neutral" icon={Ban} label={t("employees.inactive")} />
      )}
    </RowContent>
  )
}

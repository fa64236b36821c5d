import type { MealHistory } from "@matula/domain/mealHistory/schemas"
import { Avatar } from "components/display/Avatar"
import { Caption } from "components/display/Caption"
import { Tag } from "components/display/Tag"
import { Text } from "components/display/Text"
import Ban from "lucide-react-native/icons/ban"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"
import { joinDetails } from "utils/joinDetails"

import { styles } from "../styles"

/** It is pinned above the list, so its lines are limited. */
export function EmployeeHeading({
  employee: { fullName, registration, teamName, active },
}: Pick<MealHistory, "employee">): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={[layout.row, styles.employee]}>
      <Avatar name={fullName} />
      <View style={layout.fill}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {fullName}
        </Text>
        <Caption numberOfLines={2}>
          {joinDetails(
            t("common.registration", { registration }),
            active && teamName
          )}
        </Caption>
        {active === false && (
          <View style={styles.employeeStatus}>
            <Tag tone="neutral" icon={Ban} label={t("employees.inactive")} />
          </View>
        )}
      </View>
    </View>
  )
}

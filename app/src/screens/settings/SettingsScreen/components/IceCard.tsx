import { formatLiters } from "@matula/domain/format/numbers"
import type { Settings } from "@matula/domain/settings/schemas"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SummaryCard } from "./SummaryCard"

export function IceCard({ settings }: { settings: Settings }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <SummaryCard
      title={t("settings.ice.title")}
      values={[
        {
          label: t("settings.ice.summary.perPerson"),
          text: formatLiters(settings.iceLitersPerPerson),
        },
        {
          label: t("settings.ice.summary.bottle"),
          text: formatLiters(settings.bottleLiters),
        },
      ]}
      onEdit={() => navigation.navigate("IceForm")}
    />
  )
}

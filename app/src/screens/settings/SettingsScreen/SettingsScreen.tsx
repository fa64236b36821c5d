import { Caption } from "components/display/Caption"
import { QueryContent } from "components/feedback/QueryContent"
import { ScrollBody } from "components/layout/ScrollBody"
import { TabScreen } from "components/layout/TabScreen"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetSettingsQuery } from "services/api/settings"

import { OrderExample } from "../components/OrderExample"
import { CompanyLinks } from "./components/CompanyLinks"
import { IceCard } from "./components/IceCard"
import { OrderTypeRows } from "./components/OrderTypeRows"
import { PricesCard } from "./components/PricesCard"

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const query = useGetSettingsQuery(useSelectedCompany().id)
  return (
    <TabScreen title={t("settings.title")}>
      <QueryContent query={query}>
        {(settings) => (
          <ScrollBody onRefresh={query.refetch}>
            <PricesCard pricesCents={settings.pricesCents} />
            <IceCard settings={settings} />
            <CompanyLinks />
            <OrderTypeRows settings={settings} />
            <OrderExample settings={settings} orderType="field" />
            <Caption>{t("settings.onlyNewOrders")}</Caption>
          </ScrollBody>
        )}
      </QueryContent>
    </TabScreen>
  )
}

import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { QueryContent } from "components/feedback/QueryContent"
import { Footer } from "components/layout/Footer"
import { StackScreen } from "components/layout/StackScreen"
import { List } from "components/lists/List"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetImportJobQuery } from "services/api/imports"

import { SpreadsheetRow } from "../components/SpreadsheetRow"
import { ImportOverview } from "./components/ImportOverview"

/** The result of an import, just confirmed or past. */
export function ImportJobScreen({
  route,
}: StaticScreenProps<{ importJobId: string }>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  // An import job never changes.
  const query = useGetImportJobQuery(route.params.importJobId, {
    refetchOnMountOrArgChange: false,
  })

  function openEmployees(): void {
    navigation.navigate("Home", { screen: "Employees" }, { pop: true })
  }

  return (
    <StackScreen
      title={t("imports.result.title")}
      subtitle={query.currentData?.fileName}
    >
      <QueryContent query={query}>
        {(job) => (
          <>
            <List
              data={job.errors}
              renderItem={({ item }) => <SpreadsheetRow row={item} />}
              ListHeaderComponent={<ImportOverview job={job} />}
            />
            <Footer>
              <Button
                label={t("imports.result.openEmployees")}
                onPress={openEmployees}
              />
            </Footer>
          </>
        )}
      </QueryContent>
    </StackScreen>
  )
}

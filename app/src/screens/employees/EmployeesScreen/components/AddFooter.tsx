import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { ButtonPair } from "components/layout/ButtonPair"
import { SearchableListFooter } from "components/layout/SearchableListFooter"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type AddFooterProps = {
  /** The setup checklist has the main action, so only the import is offered. */
  isNewCompany: boolean
}

export function AddFooter({ isNewCompany }: AddFooterProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const importButton = (
    <Button
      variant="secondary"
      label={
        isNewCompany ? t("employees.startWithImport") : t("employees.import")
      }
      onPress={() => navigation.navigate("EmployeeImport")}
    />
  )
  return (
    <SearchableListFooter>
      {isNewCompany ? (
        importButton
      ) : (
        <ButtonPair>
          {importButton}
          <Button
            label={t("employees.add")}
            onPress={() => navigation.navigate("EmployeeForm")}
          />
        </ButtonPair>
      )}
    </SearchableListFooter>
  )
}

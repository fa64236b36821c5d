import { CompanySheet } from "components/sheets/CompanySheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useAppSelector } from "store/hooks"
import { selectCompanyOptions } from "store/session/slice"

import { HeaderSelector } from "./HeaderSelector"

export function CompanySwitcher(): ReactElement {
  const { t } = useTranslation()
  const company = useSelectedCompany()
  const options = useAppSelector(selectCompanyOptions)
  const sheet = useDisclosure()
  return (
    <>
      <HeaderSelector
        label={company.label}
        actionLabel={t("account.switchCompany")}
        onPress={options.length > 1 ? sheet.open : undefined}
      />
      {sheet.isOpen && <CompanySheet onClose={sheet.close} />}
    </>
  )
}

import { roleLabels } from "@matula/domain/format/labels"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import { switchCompany } from "navigation/switchCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useAppDispatch, useAppSelector } from "store/hooks"
import { selectCompanyOptions } from "store/session/slice"

import { OptionSheet } from "./OptionSheet"

export function CompanySheet({
  onClose,
}: {
  onClose: () => void
}): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const company = useSelectedCompany()
  const options = useAppSelector(selectCompanyOptions).map(
    ({ id, label, role }) => ({
      value: id,
      label,
      description: roleLabels[role],
    })
  )
  return (
    <OptionSheet
      title={t("account.company")}
      options={options}
      value={company.id}
      onChange={(optionId) => dispatch(switchCompany(optionId))}
      onClose={onClose}
    />
  )
}

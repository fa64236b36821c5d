import type { OrderSummary } from "@matula/domain/orders/schemas"
import { Notice } from "components/feedback/Notice"
import { switchCompany } from "navigation/switchCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useAppDispatch } from "store/hooks"
import { ALL_SUPPLIED_COMPANIES } from "store/session/companyOptions"

/** Explains a tab badge that counts orders outside the selected company. */
export function OtherCompanyNotice({
  orders,
}: {
  orders: OrderSummary[]
}): ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  if (orders.length === 0) {
    return null
  }
  return (
    <Notice
      message={t("queue.otherCompanies", { count: orders.length })}
      onPress={() => dispatch(switchCompany(ALL_SUPPLIED_COMPANIES))}
    />
  )
}

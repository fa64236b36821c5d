import { useAppSelector } from "store/hooks"
import type { CompanyOption } from "store/session/companyOptions"
import { selectCompanyOption } from "store/session/slice"

/**
 * The company switcher's selection. For a supervisor or an administrator it is
 * always one company, and `id` is that company's id.
 */
export function useSelectedCompany(): CompanyOption {
  const option = useAppSelector(selectCompanyOption)
  if (!option) {
    throw new Error("useSelectedCompany requires a selected company")
  }
  return option
}

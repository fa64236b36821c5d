import { hasPermission } from "@matula/domain/access/permissions"
import { ChipRow } from "components/controls/ChipRow"
import { Text } from "components/display/Text"
import { OptionFilter } from "components/filters/OptionFilter"
import { PeriodFilter } from "components/filters/PeriodFilter"
import {
  FrontFilter,
  SupplierFilter,
  TeamFilter,
} from "components/filters/RecordFilters"
import { Toolbar } from "components/layout/Toolbar"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useAppSelector } from "store/hooks"
import { selectCompanyOptions } from "store/session/slice"

import { useFilterDescription } from "./useFilterDescription"
import { useReportFilters } from "./useReportFilters"

export function ReportFilterBar(): ReactElement {
  const { t } = useTranslation()
  const { role, companyIds } = useSelectedCompany()
  const { selection, isDefault, updateSelection, clearSelection } =
    useReportFilters()
  const filterDescription = useFilterDescription()
  const companyOptions = useAppSelector(selectCompanyOptions)
    .filter(({ id }) => companyIds.includes(id))
    .map(({ id, label }) => ({ value: id, label }))

  return (
    <Toolbar>
      <ChipRow onClear={isDefault ? undefined : clearSelection}>
        <PeriodFilter
          selection={selection.period}
          onChange={(period) => updateSelection({ period })}
        />
        {companyOptions.length > 1 && (
          <OptionFilter
            title={t("account.company")}
            options={companyOptions}
            values={selection.companyId}
            onChange={(companyId) => updateSelection({ companyId })}
          />
        )}
        {hasPermission(role, "readOrganization") && (
          <>
            <SupplierFilter
              values={selection.supplierId}
              onChange={(supplierId) => updateSelection({ supplierId })}
            />
            <FrontFilter
              values={selection.frontId}
              onChange={(frontId) => updateSelection({ frontId })}
            />
            <TeamFilter
              values={selection.teamId}
              onChange={(teamId) => updateSelection({ teamId })}
            />
          </>
        )}
      </ChipRow>
      {/* A remembered filter's chip may be scrolled out of view. */}
      {filterDescription !== undefined && (
        <Text variant="captionStrong" color="primary">
          {filterDescription}
        </Text>
      )}
    </Toolbar>
  )
}

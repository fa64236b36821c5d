import { hasPermission } from "@matula/domain/access/permissions"
import {
  orderStatusLabels,
  orderTypeLabels,
} from "@matula/domain/format/labels"
import type { OrderStatus, OrderType } from "@matula/domain/orders/enums"
import {
  type PeriodSelection,
  resolvePeriod,
} from "@matula/domain/time/calendar"
import { ChipRow } from "components/controls/ChipRow"
import { EmptyState } from "components/feedback/EmptyState"
import { NoMatches } from "components/feedback/NoMatches"
import { OptionFilter } from "components/filters/OptionFilter"
import { PeriodFilter } from "components/filters/PeriodFilter"
import { FrontFilter, TeamFilter } from "components/filters/RecordFilters"
import { SearchField } from "components/forms/SearchField"
import { Toolbar } from "components/layout/Toolbar"
import { useClock } from "hooks/useClock"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import { useServerSearch } from "hooks/useServerSearch"
import isEqual from "lodash/isEqual"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import type { OrderFilters } from "services/api/orders"
import { toOptions } from "utils/toOptions"

import { OrderList } from "./OrderList"

type ChosenFilters = {
  period: PeriodSelection | null
  status: OrderStatus[]
  type: OrderType[]
  frontId: string[]
  teamId: string[]
}

const NO_FILTERS: ChosenFilters = {
  period: null,
  status: [],
  type: [],
  frontId: [],
  teamId: [],
}

/** The order list with its search and filters. A fixed filter has no chip. */
export function OrderBrowser({
  fixedFilters = {},
}: {
  fixedFilters?: OrderFilters
}): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const { role, companyIds } = useSelectedCompany()
  const { field: searchField, searchText } = useServerSearch()
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS)
  const { period, ...valueFilters } = chosenFilters
  const hasChosenFilters = !isEqual(chosenFilters, NO_FILTERS)
  const canFilterByTeam =
    hasPermission(role, "readOrganization") && !fixedFilters.teamId

  function updateFilters(changes: Partial<ChosenFilters>): void {
    setChosenFilters({ ...chosenFilters, ...changes })
  }

  function clearFilters(): void {
    setChosenFilters(NO_FILTERS)
    searchField.onChangeText("")
  }

  const canClear = hasChosenFilters || searchText !== undefined
  const emptyState =
    canClear || Object.keys(fixedFilters).length > 0 ? (
      <NoMatches
        title={t("orders.empty.filteredTitle")}
        message={
          canClear
            ? t("orders.empty.filteredMessage")
            : t("orders.empty.fixedFilterMessage")
        }
        onClearFilters={canClear ? clearFilters : undefined}
      />
    ) : (
      <EmptyState
        icon={ReceiptText}
        title={t("orders.empty.title")}
        message={
          role === "supervisor"
            ? t("orders.empty.supervisor")
            : t("orders.empty.others")
        }
      />
    )

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t("orders.search")} {...searchField} />
        <ChipRow onClear={hasChosenFilters ? clearFilters : undefined}>
          {!fixedFilters.startDate && !fixedFilters.endDate && (
            <PeriodFilter
              selection={period}
              onChange={(selection) => updateFilters({ period: selection })}
              onClear={() => updateFilters({ period: null })}
            />
          )}
          {!fixedFilters.status && (
            <OptionFilter
              title={t("orders.filters.status")}
              options={toOptions(orderStatusLabels)}
              values={valueFilters.status}
              onChange={(status) => updateFilters({ status })}
            />
          )}
          {canFilterByTeam && !fixedFilters.frontId && (
            <FrontFilter
              values={valueFilters.frontId}
              onChange={(frontId) => updateFilters({ frontId })}
            />
          )}
          {canFilterByTeam && (
            <TeamFilter
              values={valueFilters.teamId}
              onChange={(teamId) => updateFilters({ teamId })}
            />
          )}
          {!fixedFilters.type && (
            <OptionFilter
              title={t("orders.filters.type")}
              options={toOptions(orderTypeLabels)}
              values={valueFilters.type}
              onChange={(type) => updateFilters({ type })}
            />
          )}
        </ChipRow>
      </Toolbar>
      <OrderList
        emptyState={emptyState}
        filters={{
          companyId: companyIds,
          searchText,
          ...valueFilters,
          ...(period && resolvePeriod(period, today)),
          ...fixedFilters,
        }}
      />
    </>
  )
}

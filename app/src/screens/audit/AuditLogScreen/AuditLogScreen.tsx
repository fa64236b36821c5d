import type { AuditEntry, AuditKind } from "@matula/domain/audit/schemas"
import {
  type PeriodSelection,
  resolvePeriod,
} from "@matula/domain/time/calendar"
import { toLocalDateTime } from "@matula/domain/time/localTime"
import { ChipRow } from "components/controls/ChipRow"
import { EmptyState } from "components/feedback/EmptyState"
import { NoMatches } from "components/feedback/NoMatches"
import { OptionFilter } from "components/filters/OptionFilter"
import { PeriodFilter } from "components/filters/PeriodFilter"
import { SearchField } from "components/forms/SearchField"
import { StackScreen } from "components/layout/StackScreen"
import { Toolbar } from "components/layout/Toolbar"
import { PagedList } from "components/lists/PagedList"
import { DateHeading } from "components/orders/DateHeading"
import { useClock } from "hooks/useClock"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import { useServerSearch } from "hooks/useServerSearch"
import FileClock from "lucide-react-native/icons/file-clock"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useListAuditEntriesInfiniteQuery } from "services/api/audit"
import { toOptions } from "utils/toOptions"

import { AuditEntryRow } from "./components/AuditEntryRow"

function getEntryDate(entry: AuditEntry): string {
  return toLocalDateTime(new Date(entry.at)).date
}

function renderEntry(
  entry: AuditEntry,
  previousEntry: AuditEntry | undefined
): ReactElement {
  const date = getEntryDate(entry)
  const startsDate = !previousEntry || getEntryDate(previousEntry) !== date
  return (
    <>
      {startsDate && <DateHeading date={date} />}
      <AuditEntryRow entry={entry} />
    </>
  )
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const company = useSelectedCompany()
  const { field: searchField, searchText } = useServerSearch()
  const [kinds, setKinds] = useState<AuditKind[]>([])
  const [period, setPeriod] = useState<PeriodSelection | null>(null)
  const query = useListAuditEntriesInfiniteQuery({
    companyId: company.companyIds,
    kind: kinds,
    searchText,
    ...(period && resolvePeriod(period, today)),
  })

  function clearFilters(): void {
    searchField.onChangeText("")
    setKinds([])
    setPeriod(null)
  }

  const hasChipValues = kinds.length > 0 || period !== null
  const isFiltered = hasChipValues || searchText !== undefined
  const emptyState = isFiltered ? (
    <NoMatches
      title={t("audit.empty.filteredTitle")}
      message={t("audit.empty.filteredMessage")}
      onClearFilters={clearFilters}
    />
  ) : (
    <EmptyState
      icon={FileClock}
      title={t("audit.empty.title")}
      message={t("audit.empty.message")}
    />
  )

  return (
    <StackScreen title={t("audit.title")}>
      <Toolbar>
        <SearchField placeholder={t("audit.search")} {...searchField} />
        <ChipRow onClear={hasChipValues ? clearFilters : undefined}>
          <OptionFilter
            title={t("audit.kindFilter")}
            options={toOptions<AuditKind>(
              t("audit.kinds", { returnObjects: true })
            )}
            values={kinds}
            onChange={setKinds}
          />
          <PeriodFilter
            selection={period}
            onChange={setPeriod}
            onClear={() => setPeriod(null)}
          />
        </ChipRow>
      </Toolbar>
      <PagedList
        query={query}
        renderItem={renderEntry}
        emptyState={emptyState}
      />
    </StackScreen>
  )
}

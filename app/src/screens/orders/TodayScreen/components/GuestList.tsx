import type { Team } from "@matula/domain/teams/schemas"
import { EmptyState } from "components/feedback/EmptyState"
import { SearchField } from "components/forms/SearchField"
import { Toolbar } from "components/layout/Toolbar"
import { PagedList } from "components/lists/PagedList"
import { useServerSearch } from "hooks/useServerSearch"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useListEmployeesInfiniteQuery } from "services/api/employees"
import type { DraftKey } from "store/drafts/slice"

import { useReservations } from "../useReservations"
import { PersonRow } from "./PersonRow"

/** The active employees of the other teams in scope. */
export function GuestList({
  team,
  draftKey,
}: {
  team: Team
  draftKey: DraftKey
}): ReactElement {
  const { t } = useTranslation()
  const { field: searchField, searchText } = useServerSearch()
  const query = useListEmployeesInfiniteQuery({
    companyId: [team.companyId],
    excludedTeamId: team.id,
    active: true,
    searchText,
  })
  const employees = query.currentData?.pages.flatMap((page) => page.items) ?? []
  const { conflictsByEmployeeId } = useReservations(draftKey, employees)

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t("common.searchPeople")} {...searchField} />
      </Toolbar>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t("today.empty.noMatchTitle")}
            message={t("today.empty.noMatchMessage")}
          />
        }
        renderItem={({ id, fullName, registration, teamId, teamName }) => (
          <PersonRow
            person={{ id, fullName, registration, teamId, teamName }}
            relation="guest"
            conflict={conflictsByEmployeeId.get(id)}
            draftKey={draftKey}
          />
        )}
      />
    </>
  )
}

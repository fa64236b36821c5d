import type { Team } from "@matula/domain/teams/schemas"
import { Button } from "components/controls/Button"
import { NoMatches } from "components/feedback/NoMatches"
import { SearchField } from "components/forms/SearchField"
import { Toolbar } from "components/layout/Toolbar"
import { PagedList } from "components/lists/PagedList"
import { Sheet } from "components/sheets/Sheet"
import { useServerSearch } from "hooks/useServerSearch"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useListEmployeesInfiniteQuery } from "services/api/employees"
import type { DraftKey } from "store/drafts/slice"
import { truncateName } from "utils/truncateName"

import { useReservations } from "../useReservations"
import { PersonRow } from "./PersonRow"

type GuestSheetProps = {
  team: Team
  draftKey: DraftKey
  initialSearchText: string
  onClose: () => void
}

/** The active employees of the other teams in scope. */
export function GuestSheet({
  team,
  draftKey,
  initialSearchText,
  onClose,
}: GuestSheetProps): ReactElement {
  const { t } = useTranslation()
  const { field: searchField, searchText } = useServerSearch(initialSearchText)
  const query = useListEmployeesInfiniteQuery({
    companyId: [team.companyId],
    excludedTeamId: team.id,
    active: true,
    searchText,
  })
  const employees = query.data?.pages.flatMap((page) => page.items) ?? []
  const { conflictsByEmployeeId } = useReservations(draftKey, employees)

  return (
    <Sheet
      isFullHeight
      title={t("today.guests.title")}
      subtitle={t("today.guests.subtitle", {
        teamName: truncateName(team.name),
      })}
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      <Toolbar>
        <SearchField placeholder={t("common.searchPeople")} {...searchField} />
      </Toolbar>
      <PagedList
        query={query}
        emptyState={
          <NoMatches
            title={t("today.empty.noMatchTitle")}
            message={
              searchText
                ? t("today.empty.noMatchMessage")
                : t("today.empty.noGuestsMessage")
            }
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
    </Sheet>
  )
}

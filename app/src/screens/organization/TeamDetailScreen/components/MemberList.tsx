import type { Team } from "@matula/domain/teams/schemas"
import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { EmptyState } from "components/feedback/EmptyState"
import { Footer } from "components/layout/Footer"
import { PagedList } from "components/lists/PagedList"
import Users from "lucide-react-native/icons/users"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmployeeRow } from "screens/employees/EmployeesScreen/components/EmployeeRow"
import { ListSummary } from "screens/employees/EmployeesScreen/components/ListSummary"
import { MoveFooter } from "screens/employees/EmployeesScreen/components/MoveFooter"
import { useEmployeeSelection } from "screens/employees/EmployeesScreen/useEmployeeSelection"
import { useListEmployeesInfiniteQuery } from "services/api/employees"

type MemberListProps = { team: Team; header: ReactElement }

/** A team's active employees, who can be selected and moved to another team. */
export function MemberList({ team, header }: MemberListProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const selection = useEmployeeSelection()
  const { selectedIds, setSelected, endSelection } = selection
  const filters = {
    companyId: [team.companyId],
    teamId: [team.id],
    active: true,
  }
  const query = useListEmployeesInfiniteQuery(filters)
  const pages = query.currentData?.pages ?? []
  const hasMembers = pages.some((page) => page.items.length > 0)

  return (
    <>
      <PagedList
        query={query}
        ListHeaderComponent={
          <>
            {header}
            {hasMembers && (
              <ListSummary
                pages={pages}
                filters={filters}
                selection={selection}
              />
            )}
          </>
        }
        renderItem={(employee) => (
          <EmployeeRow
            employee={employee}
            isSelected={selectedIds?.has(employee.id)}
            onSelectionChange={setSelected}
          />
        )}
        emptyState={
          <EmptyState
            icon={Users}
            title={t("organization.team.noMembers")}
            message={
              team.active
                ? t("organization.team.noMembersMessage")
                : t("organization.team.noMembersInactiveMessage")
            }
          />
        }
      />
      {selectedIds && (
        <MoveFooter selectedIds={selectedIds} onEnd={endSelection} />
      )}
      {!selectedIds && team.active && (
        <Footer>
          <Button
            label={t("organization.team.addMember")}
            onPress={() =>
              navigation.navigate("EmployeeForm", { teamId: team.id })
            }
          />
        </Footer>
      )}
    </>
  )
}

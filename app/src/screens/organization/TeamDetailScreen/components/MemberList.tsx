import type { Team } from "@matula/domain/teams/schemas"
import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { EmployeeList } from "components/employees/EmployeeList"
import { MoveFooter } from "components/employees/MoveFooter"
import { useEmployeeSelection } from "components/employees/useEmployeeSelection"
import { EmptyState } from "components/feedback/EmptyState"
import { Footer } from "components/layout/Footer"
import Users from "lucide-react-native/icons/users"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useListEmployeesInfiniteQuery } from "services/api/employees"

type MemberListProps = { team: Team; header: ReactElement }

/** A team's active employees, who can be selected and moved to another team. */
export function MemberList({ team, header }: MemberListProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const selection = useEmployeeSelection()
  const { selectedIds, endSelection } = selection
  const filters = {
    companyId: [team.companyId],
    teamId: [team.id],
    active: true,
  }
  const query = useListEmployeesInfiniteQuery(filters)

  return (
    <>
      <EmployeeList
        query={query}
        filters={filters}
        selection={selection}
        header={header}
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

import type { Team } from "@matula/domain/teams/schemas"
import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { EmptyState } from "components/feedback/EmptyState"
import { Footer } from "components/layout/Footer"
import { ListRow } from "components/lists/ListRow"
import { PagedList } from "components/lists/PagedList"
import Users from "lucide-react-native/icons/users"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useListEmployeesInfiniteQuery } from "services/api/employees"

type MemberListProps = { team: Team; header: ReactElement }

export function MemberList({ team, header }: MemberListProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useListEmployeesInfiniteQuery({
    companyId: [team.companyId],
    teamId: [team.id],
    active: true,
  })
  return (
    <>
      <PagedList
        query={query}
        ListHeaderComponent={header}
        renderItem={({ id, fullName, registration }) => (
          <ListRow
            title={fullName}
            subtitle={t("common.registration", { registration })}
            onPress={() =>
              navigation.navigate("EmployeeForm", { employeeId: id })
            }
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
      {team.active && (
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

import type { Team } from "@matula/domain/teams/schemas"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { skipToken } from "@reduxjs/toolkit/query"
import { Button } from "components/controls/Button"
import { EmptyState } from "components/feedback/EmptyState"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import Network from "lucide-react-native/icons/network"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetEmployeeQuery } from "services/api/employees"
import { useListTeamsQuery } from "services/api/teams"

import { EmployeeForm } from "./components/EmployeeForm"

/** Without `employeeId` the form adds an employee, to `teamId` if given. */
type EmployeeFormParams = { employeeId?: string; teamId?: string } | undefined

export function EmployeeFormScreen({
  route,
}: StaticScreenProps<EmployeeFormParams>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { employeeId, teamId } = route.params ?? {}
  const selectedCompanyId = useSelectedCompany().id
  const employeeQuery = useGetEmployeeQuery(employeeId ?? skipToken)
  // An employee opened by URL may belong to a company that is not selected.
  const companyId = employeeQuery.currentData?.companyId ?? selectedCompanyId
  const teamsQuery = useListTeamsQuery({ companyId: [companyId] })
  const loadedTeams = teamsQuery.currentData

  /** The employee's request may have failed together with that of the teams. */
  function refetchQueries(): Promise<unknown> {
    return Promise.all([
      teamsQuery.refetch(),
      employeeQuery.isError && employeeQuery.refetch(),
    ])
  }

  function renderNewForm(teams: Team[]): ReactElement {
    if (teams.some((team) => team.active)) {
      return <EmployeeForm teams={teams} initialTeamId={teamId} />
    }
    return (
      <EmptyState
        icon={Network}
        title={t("employees.form.noTeamsTitle")}
        message={t("employees.form.noTeamsMessage")}
      >
        <Button
          label={t("employees.form.newTeam")}
          onPress={() => navigation.navigate("TeamForm")}
        />
      </EmptyState>
    )
  }

  return (
    <StackScreen
      title={
        employeeId
          ? t("employees.form.editTitle")
          : t("employees.form.newTitle")
      }
    >
      {employeeId && loadedTeams ? (
        <QueryContent query={employeeQuery}>
          {(employee) => (
            <EmployeeForm teams={loadedTeams} employee={employee} />
          )}
        </QueryContent>
      ) : (
        <QueryContent query={{ ...teamsQuery, refetch: refetchQueries }}>
          {renderNewForm}
        </QueryContent>
      )}
    </StackScreen>
  )
}

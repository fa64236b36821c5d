import type { Team } from "@matula/domain/teams/schemas"
import { Button } from "components/controls/Button"
import { RequestErrorNotice } from "components/feedback/RequestErrorNotice"
import { showSuccessToast } from "components/feedback/toasts"
import { OptionListSheet } from "components/sheets/OptionListSheet"
import { useCompanyTeams } from "hooks/useCompanyTeams"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useMoveEmployeesMutation } from "services/api/employees"

import { toTeamOption } from "./toTeamOption"

type MoveSheetProps = {
  employeeIds: string[]
  onMoved: () => void
  onClose: () => void
}

export function MoveSheet({
  employeeIds,
  onMoved,
  onClose,
}: MoveSheetProps): ReactElement {
  const { t } = useTranslation()
  const teamsQuery = useCompanyTeams()
  const teams = teamsQuery.currentData ?? []
  const [moveEmployees, { isLoading, error }] = useMoveEmployeesMutation()
  const [teamId, setTeamId] = useState<string>()
  const selectedTeam = teams.find((team) => team.id === teamId)

  async function moveToTeam({ id, companyId, name }: Team): Promise<void> {
    const { data } = await moveEmployees({ companyId, teamId: id, employeeIds })
    if (data) {
      showSuccessToast(
        t("employees.move.done", { count: data.movedCount, teamName: name })
      )
      onMoved()
    }
  }

  const footer = (
    <>
      <RequestErrorNotice error={error} />
      <Button
        label={
          selectedTeam
            ? t("employees.move.confirm", { teamName: selectedTeam.name })
            : t("employees.move.chooseTeam")
        }
        isDisabled={!selectedTeam}
        isLoading={isLoading}
        onPress={() => selectedTeam && moveToTeam(selectedTeam)}
      />
    </>
  )
  return (
    <OptionListSheet
      title={t("employees.move.title", { count: employeeIds.length })}
      subtitle={t("employees.move.hint")}
      role="radio"
      options={teams.filter((team) => team.active).map(toTeamOption)}
      optionsQuery={teamsQuery}
      checkedValues={teamId ? [teamId] : []}
      onPressOption={setTeamId}
      footer={footer}
      isBusy={isLoading}
      onClose={onClose}
    />
  )
}

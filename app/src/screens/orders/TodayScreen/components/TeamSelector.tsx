import { formatCount } from "@matula/domain/format/counts"
import type { Team } from "@matula/domain/teams/schemas"
import { HeaderSelector } from "components/layout/HeaderSelector"
import { OptionSheet } from "components/sheets/OptionSheet"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useDisclosure } from "hooks/useDisclosure"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useAppDispatch } from "store/hooks"
import { chooseTeam } from "store/session/slice"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

type TeamSelectorProps = { teams: Team[]; selectedTeam: Team }

function formatTeamLabel(team: Team): string {
  return joinDetails(truncateName(team.frontName), team.name)
}

export function TeamSelector({
  teams,
  selectedTeam,
}: TeamSelectorProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const user = useCurrentUser()
  const sheet = useDisclosure()
  const options = teams.map((team) => ({
    value: team.id,
    label: formatTeamLabel(team),
    description: joinDetails(
      formatCount(team.activeEmployeeCount, "person"),
      team.supervisorUserId === user.id
        ? t("today.ownTeam")
        : team.supervisorName
    ),
  }))

  return (
    <>
      <HeaderSelector
        label={formatTeamLabel(selectedTeam)}
        actionLabel={t("today.switchTeam")}
        onPress={teams.length > 1 ? sheet.open : undefined}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t("today.teamSheetTitle")}
          options={options}
          value={selectedTeam.id}
          onChange={(id) =>
            dispatch(chooseTeam({ id, companyId: selectedTeam.companyId }))
          }
          onClose={sheet.close}
        />
      )}
    </>
  )
}

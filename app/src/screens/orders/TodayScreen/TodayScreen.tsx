import { EmptyState } from "components/feedback/EmptyState"
import { QueryContent } from "components/feedback/QueryContent"
import { TabScreen } from "components/layout/TabScreen"
import { useClock } from "hooks/useClock"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import sortBy from "lodash/sortBy"
import Users from "lucide-react-native/icons/users"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useListTeamsQuery } from "services/api/teams"
import { useAppSelector } from "store/hooks"

import { DateButton } from "./components/DateButton"
import { TeamRoster } from "./components/TeamRoster"
import { TeamSelector } from "./components/TeamSelector"

export function TodayScreen(): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const user = useCurrentUser()
  const company = useSelectedCompany()

  // Null follows the current date, so the screen moves on at midnight.
  const [futureDate, setFutureDate] = useState<string | null>(null)
  const serviceDate =
    futureDate !== null && futureDate > today ? futureDate : today

  const teamsQuery = useListTeamsQuery({ companyId: company.companyIds })
  const chosenTeamId = useAppSelector(
    (state) => state.session.teamIdByCompany[company.id]
  )
  const teams = sortBy(
    teamsQuery.currentData?.filter((candidate) => candidate.active),
    (candidate) => candidate.supervisorUserId !== user.id
  )
  const team = teams.find(({ id }) => id === chosenTeamId) ?? teams[0]

  return (
    <TabScreen
      title={
        serviceDate === today ? t("today.title") : t("today.scheduledTitle")
      }
      subtitle={team && <TeamSelector teams={teams} selectedTeam={team} />}
      action={<DateButton serviceDate={serviceDate} onChange={setFutureDate} />}
    >
      {team ? (
        <TeamRoster
          key={`${team.id}/${serviceDate}`}
          team={team}
          teams={teams}
          serviceDate={serviceDate}
        />
      ) : (
        <QueryContent query={teamsQuery}>
          {() => (
            <EmptyState
              icon={Users}
              title={t("today.empty.noTeamsTitle")}
              message={t("today.empty.noTeamsMessage")}
            />
          )}
        </QueryContent>
      )}
    </TabScreen>
  )
}

import { formatCount } from "@matula/domain/format/counts"
import { formatDate } from "@matula/domain/format/dates"
import { orderTypeLabels } from "@matula/domain/format/labels"
import type { Team } from "@matula/domain/teams/schemas"
import { useClock } from "hooks/useClock"
import { useCurrentUser } from "hooks/useCurrentUser"
import type { ReactElement } from "react"
import { shallowEqual } from "react-redux"
import { type Draft, selectStartedDrafts } from "store/drafts/slice"
import type { SentOrder } from "store/drafts/submitDraft"
import { useAppSelector } from "store/hooks"
import { joinDetails } from "utils/joinDetails"
import { preventLineBreaks } from "utils/preventLineBreaks"
import { truncateName } from "utils/truncateName"

import { ExpiredDraftNotice } from "./ExpiredDraftNotice"
import { UnconfirmedDraftNotice } from "./UnconfirmedDraftNotice"

type UnsentDraftsProps = {
  teams: Team[]
  onSent: (sentOrder: SentOrder) => void
  /** Called after an expired draft is moved to today. */
  onMoved: (draft: Draft) => void
}

/** A notice for each draft that is unconfirmed or whose date has passed. */
export function UnsentDrafts({
  teams,
  onSent,
  onMoved,
}: UnsentDraftsProps): ReactElement[] {
  const { today } = useClock()
  const user = useCurrentUser()
  const drafts = useAppSelector(
    (state) =>
      selectStartedDrafts(state, user.id).filter(
        (draft) => draft.isUnconfirmed || draft.serviceDate < today
      ),
    shallowEqual
  )

  return drafts.flatMap((draft) => {
    const team = teams.find(({ id }) => id === draft.teamId)
    if (!team) {
      return []
    }
    const teamName = truncateName(team.name)
    const description = joinDetails(
      teamName,
      orderTypeLabels[draft.type],
      formatDate(draft.serviceDate),
      preventLineBreaks(formatCount(draft.people.length, "person"))
    )
    return draft.isUnconfirmed ? (
      <UnconfirmedDraftNotice
        key={draft.draftId}
        draft={draft}
        description={description}
        onSent={onSent}
      />
    ) : (
      <ExpiredDraftNotice
        key={draft.draftId}
        draft={draft}
        description={description}
        teamName={teamName}
        onMoved={onMoved}
      />
    )
  })
}

import type { Reservation } from "@matula/domain/rosters/schemas"
import { SelectionRow } from "components/lists/SelectionRow"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { addPeople, removePeople } from "store/drafts/editDraft"
import {
  type DraftKey,
  type DraftPerson,
  selectDraftPeople,
} from "store/drafts/slice"
import { useAppDispatch, useAppSelector } from "store/hooks"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

import type { Candidate } from "../useCandidates"

type PersonRowProps = {
  person: DraftPerson
  relation: Candidate["relation"]
  conflict: Reservation | undefined
  draftKey: DraftKey
}

/** A ticked person is never locked, so that a conflict can be unticked. */
export const PersonRow = memo(function PersonRow({
  person,
  relation,
  conflict,
  draftKey,
}: PersonRowProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isSelected = useAppSelector((state) =>
    selectDraftPeople(state, draftKey).some(({ id }) => id === person.id)
  )

  function togglePerson(): void {
    dispatch(
      isSelected
        ? removePeople(draftKey, [person.id])
        : addPeople(draftKey, [person])
    )
  }

  function describeConflict({ orderNumber, teamName }: Reservation): string {
    const isOwnTeam = relation === "member" && teamName === person.teamName
    return joinDetails(
      t("today.alreadyOrdered", { orderNumber }),
      !isOwnTeam && teamName && truncateName(teamName)
    )
  }

  function describePerson(): string {
    return joinDetails(
      t("common.registration", { registration: person.registration }),
      relation === "guest" &&
        t("orders.fromTeam", { teamName: truncateName(person.teamName) }),
      relation === "former" && t("today.leftTeam")
    )
  }

  const needsAttention =
    isSelected && (conflict !== undefined || relation === "former")

  return (
    <SelectionRow
      title={person.fullName}
      subtitle={conflict ? describeConflict(conflict) : describePerson()}
      subtitleColor={needsAttention ? "error" : "textSecondary"}
      isChecked={isSelected}
      isLocked={conflict !== undefined && !isSelected}
      onPress={togglePerson}
    />
  )
})

import type { Reservation, Roster } from "@matula/domain/rosters/schemas"
import { TextButton } from "components/controls/TextButton"
import { SelectionRow } from "components/lists/SelectionRow"
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { addPeople, removePeople, updateDraft } from "store/drafts/editDraft"
import {
  type DraftKey,
  type DraftPerson,
  selectDraftPeople,
} from "store/drafts/slice"
import { useAppDispatch, useAppSelector } from "store/hooks"
import { layout } from "styles/layout"

import { listLastDayOrders } from "../lastOrders"

type SelectionBarProps = {
  draftKey: DraftKey
  people: DraftPerson[]
  /** Those of `people` who match the search. */
  visiblePeople: DraftPerson[]
  conflictsByEmployeeId: Map<string, Reservation>
  lastOrders: Roster["lastOrders"]
}

/** "Marcar todos" and "Repetir último". Both skip people who are locked. */
export function SelectionBar({
  draftKey,
  people,
  visiblePeople,
  conflictsByEmployeeId,
  lastOrders,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const selectedPeople = useAppSelector((state) =>
    selectDraftPeople(state, draftKey)
  )
  const selectedIds = new Set(selectedPeople.map((person) => person.id))
  const isSelected = ({ id }: DraftPerson): boolean => selectedIds.has(id)
  const isAvailable = ({ id }: DraftPerson): boolean =>
    !conflictsByEmployeeId.has(id)

  const selectableCount = people.filter(
    (person) => isSelected(person) || isAvailable(person)
  ).length
  const addablePeople = visiblePeople.filter(
    (person) => !isSelected(person) && isAvailable(person)
  )
  const hasSelection = visiblePeople.some(isSelected)
  const lastDayIds = new Set(
    listLastDayOrders(lastOrders, draftKey).flatMap(
      (order) => order.employeeIds
    )
  )
  const repeatablePeople = people.filter(
    (person) => lastDayIds.has(person.id) && isAvailable(person)
  )

  function toggleVisiblePeople(): void {
    if (addablePeople.length > 0) {
      dispatch(addPeople(draftKey, addablePeople))
    } else {
      dispatch(
        removePeople(
          draftKey,
          visiblePeople.map((person) => person.id)
        )
      )
    }
  }

  function repeatLastDay(): void {
    dispatch(updateDraft(draftKey, { people: repeatablePeople }))
  }

  return (
    <View style={[layout.row, layout.divider]}>
      <View style={layout.fill}>
        <SelectionRow
          title={t("today.selectAll")}
          subtitle={t("today.presentCount", {
            selectedCount: selectedIds.size,
            count: selectableCount,
          })}
          isChecked={
            hasSelection && addablePeople.length > 0 ? "mixed" : hasSelection
          }
          isLocked={selectableCount === 0}
          hasDivider={false}
          onPress={toggleVisiblePeople}
        />
      </View>
      {repeatablePeople.length > 0 && (
        <TextButton
          icon={RotateCcwClock}
          label={t("today.repeatLast")}
          onPress={repeatLastDay}
        />
      )}
    </View>
  )
}

import { orderTypeLabels } from "@matula/domain/format/labels"
import type { Roster } from "@matula/domain/rosters/schemas"
import type { Team } from "@matula/domain/teams/schemas"
import {
  matchesSearchTerms,
  splitSearchTerms,
} from "@matula/domain/text/search"
import { SegmentedControl } from "components/controls/SegmentedControl"
import { TextButton } from "components/controls/TextButton"
import { SearchField } from "components/forms/SearchField"
import { List } from "components/lists/List"
import { useDisclosure } from "hooks/useDisclosure"
import uniq from "lodash/uniq"
import UserPlus from "lucide-react-native/icons/user-plus"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import {
  type DraftKey,
  selectDraft,
  selectDraftPeople,
} from "store/drafts/slice"
import type { SentOrder } from "store/drafts/submitDraft"
import { useAppSelector } from "store/hooks"
import { toOptions } from "utils/toOptions"

import { styles } from "../styles"
import { useCandidates } from "../useCandidates"
import { useDraftKey } from "../useDraftKey"
import { useReservations } from "../useReservations"
import { AllOrderedFooter } from "./AllOrderedFooter"
import { GuestSheet } from "./GuestSheet"
import { NoCandidates } from "./NoCandidates"
import { PersonRow } from "./PersonRow"
import { PickupNotice } from "./PickupNotice"
import { ReviewSheet } from "./ReviewSheet"
import { SelectionBar } from "./SelectionBar"
import { SummaryFooter } from "./SummaryFooter"
import { UnsentDrafts } from "./UnsentDrafts"

type OrderBuilderProps = {
  team: Team
  teams: Team[]
  roster: Roster
  serviceDate: string
  onRefresh: () => unknown
  onSent: (sentOrder: SentOrder) => void
}

/**
 * A tick does not render this component or its list: the row, the selection
 * bar and the footer each select the draft from the store.
 */
export function OrderBuilder({
  team,
  teams,
  roster,
  serviceDate,
  onRefresh,
  onSent,
}: OrderBuilderProps): ReactElement {
  const { t } = useTranslation()
  const reviewSheet = useDisclosure()
  const guestSheet = useDisclosure()
  const openGuestSheet = teams.length > 1 ? guestSheet.open : undefined
  const [searchText, setSearchText] = useState("")
  const { draftKey, setType } = useDraftKey(team.id, serviceDate, roster)
  const reviewedDraft = useAppSelector((state) =>
    reviewSheet.isOpen ? selectDraft(state, draftKey) : undefined
  )

  const candidates = useCandidates(team, roster, draftKey)
  const people = candidates.map((candidate) => candidate.person)
  const { reservations, conflictsByEmployeeId } = useReservations(
    draftKey,
    people
  )
  const conflicts = people.flatMap(
    ({ id }) => conflictsByEmployeeId.get(id) ?? []
  )
  const isEveryoneOrdered = useAppSelector(
    (state) =>
      people.length > 0 &&
      conflicts.length === people.length &&
      selectDraftPeople(state, draftKey).length === 0
  )

  const searchTerms = splitSearchTerms(searchText)
  const visibleCandidates = candidates.filter(({ searchKey }) =>
    matchesSearchTerms(searchKey, searchTerms)
  )

  function handleSent(sentOrder: SentOrder): void {
    reviewSheet.close()
    setSearchText("")
    onSent(sentOrder)
  }

  function showMovedDraft({ teamId, type }: DraftKey): void {
    if (teamId === team.id) {
      setType(type)
    }
  }

  const header = (
    <>
      <View style={styles.controls}>
        {!reviewSheet.isOpen && (
          <UnsentDrafts
            teams={teams}
            onSent={handleSent}
            onMoved={showMovedDraft}
          />
        )}
        <PickupNotice />
        <SegmentedControl
          accessibilityLabel={t("today.orderType")}
          options={toOptions(orderTypeLabels)}
          value={draftKey.type}
          onChange={setType}
        />
        {people.length > 0 && (
          <SearchField
            placeholder={t("common.searchPeople")}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </View>
      {visibleCandidates.length > 0 && (
        <SelectionBar
          draftKey={draftKey}
          people={people}
          visiblePeople={visibleCandidates.map(({ person }) => person)}
          conflictsByEmployeeId={conflictsByEmployeeId}
          lastOrders={roster.lastOrders}
        />
      )}
    </>
  )

  return (
    <>
      <List
        data={visibleCandidates}
        keyExtractor={({ person }) => person.id}
        renderItem={({ item: { person, relation } }) => (
          <PersonRow
            person={person}
            relation={relation}
            conflict={conflictsByEmployeeId.get(person.id)}
            draftKey={draftKey}
          />
        )}
        onRefresh={onRefresh}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <NoCandidates
            reason={people.length === 0 ? "noPeople" : "noMatch"}
            onSearchGuests={openGuestSheet}
          />
        }
        ListFooterComponent={
          openGuestSheet && visibleCandidates.length > 0 ? (
            <TextButton
              icon={UserPlus}
              label={t("today.guests.action")}
              onPress={openGuestSheet}
            />
          ) : null
        }
      />
      {isEveryoneOrdered ? (
        <AllOrderedFooter
          companyId={team.companyId}
          orderNumbers={uniq(conflicts.map((conflict) => conflict.orderNumber))}
        />
      ) : (
        <SummaryFooter
          draftKey={draftKey}
          roster={roster}
          onReview={reviewSheet.open}
        />
      )}
      {guestSheet.isOpen && (
        <GuestSheet
          team={team}
          draftKey={draftKey}
          initialSearchText={searchText}
          onClose={guestSheet.close}
        />
      )}
      {reviewedDraft && (
        <ReviewSheet
          draft={reviewedDraft}
          teamName={team.name}
          roster={roster}
          reservations={reservations}
          onSent={handleSent}
          onClose={reviewSheet.close}
        />
      )}
    </>
  )
}

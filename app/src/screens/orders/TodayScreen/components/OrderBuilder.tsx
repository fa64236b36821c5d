import { orderTypeLabels } from "@matula/domain/format/labels"
import type { Roster } from "@matula/domain/rosters/schemas"
import type { Team } from "@matula/domain/teams/schemas"
import {
  matchesSearchTerms,
  splitSearchTerms,
} from "@matula/domain/text/search"
import { SegmentedControl } from "components/controls/SegmentedControl"
import { EmptyState } from "components/feedback/EmptyState"
import { SearchField } from "components/forms/SearchField"
import { List } from "components/lists/List"
import { useDisclosure } from "hooks/useDisclosure"
import uniq from "lodash/uniq"
import SearchX from "lucide-react-native/icons/search-x"
import Users from "lucide-react-native/icons/users"
import { type ReactElement, useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { SentOrder } from "store/drafts/submitDraft"
import { toOptions } from "utils/toOptions"

import { estimateOrder } from "../estimateOrder"
import { styles } from "../styles"
import { useCandidates } from "../useCandidates"
import { useOrderDraft } from "../useOrderDraft"
import { useReservations } from "../useReservations"
import { AddGuestButton } from "./AddGuestButton"
import { AllOrderedFooter } from "./AllOrderedFooter"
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
  const [searchText, setSearchText] = useState("")
  const orderDraft = useOrderDraft(team.id, serviceDate, roster)
  const { draft, draftKey, selectedIds } = orderDraft
  const candidates = useCandidates(team, roster, draft?.people)
  const people = candidates.map((candidate) => candidate.person)
  const { reservations, conflictsByEmployeeId } = useReservations(
    draftKey,
    people
  )
  const estimate = estimateOrder(roster, draftKey.type, draft)
  const conflicts = people.flatMap(
    ({ id }) => conflictsByEmployeeId.get(id) ?? []
  )
  const isEveryoneOrdered =
    people.length > 0 && conflicts.length === people.length

  const searchTerms = splitSearchTerms(searchText)
  const visibleCandidates = candidates.filter(({ searchKey }) =>
    matchesSearchTerms(searchKey, searchTerms)
  )

  function handleSent(sentOrder: SentOrder): void {
    reviewSheet.close()
    setSearchText("")
    onSent(sentOrder)
  }

  const header = (
    <>
      <View style={styles.controls}>
        {!reviewSheet.isOpen && (
          <UnsentDrafts teams={teams} onSent={handleSent} />
        )}
        <PickupNotice />
        <SegmentedControl
          accessibilityLabel={t("today.orderType")}
          options={toOptions(orderTypeLabels)}
          value={draftKey.type}
          onChange={orderDraft.setType}
        />
        <SearchField
          placeholder={t("common.searchPeople")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <SelectionBar
        orderDraft={orderDraft}
        people={people}
        visiblePeople={visibleCandidates.map((candidate) => candidate.person)}
        conflictsByEmployeeId={conflictsByEmployeeId}
        lastOrder={roster.lastOrders.find(({ type }) => type === draftKey.type)}
      />
    </>
  )
  const emptyState =
    candidates.length === 0 ? (
      <EmptyState
        icon={Users}
        title={t("today.empty.noPeopleTitle")}
        message={t("today.empty.noPeopleMessage")}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t("today.empty.noMatchTitle")}
        message={t("today.empty.noMatchMessage")}
      />
    )

  const list = (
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
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        teams.length > 1 ? (
          <AddGuestButton team={team} draftKey={draftKey} />
        ) : null
      }
    />
  )
  // A tick paints its own row and the footer first, and the rest of the list
  // later. Another draft's list is never deferred: a tap must not edit the old one.
  const deferredList = useDeferredValue(list)
  const isSameDraft = useDeferredValue(draftKey) === draftKey

  return (
    <>
      {isSameDraft ? deferredList : list}
      {isEveryoneOrdered && selectedIds.size === 0 ? (
        <AllOrderedFooter
          companyId={team.companyId}
          orderNumbers={uniq(conflicts.map((conflict) => conflict.orderNumber))}
        />
      ) : (
        <SummaryFooter
          roster={roster}
          estimate={estimate}
          hasPeople={selectedIds.size > 0}
          onReview={reviewSheet.open}
        />
      )}
      {reviewSheet.isOpen && draft && (
        <ReviewSheet
          draft={draft}
          teamName={team.name}
          roster={roster}
          estimate={estimate}
          reservations={reservations}
          onSent={handleSent}
          onClose={reviewSheet.close}
        />
      )}
    </>
  )
}

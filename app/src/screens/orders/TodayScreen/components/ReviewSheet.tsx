import { noteSchema } from "@matula/domain/api/fields"
import { formatCount } from "@matula/domain/format/counts"
import { formatDateWithWeekday } from "@matula/domain/format/dates"
import { orderTypeLabels } from "@matula/domain/format/labels"
import type { Reservation, Roster } from "@matula/domain/rosters/schemas"
import { NoteField } from "components/forms/NoteField"
import { CostBreakdown } from "components/orders/CostBreakdown"
import { Sheet } from "components/sheets/Sheet"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { removePeople, updateDraft } from "store/drafts/editDraft"
import type { Draft } from "store/drafts/slice"
import type { SentOrder, SubmitFailure } from "store/drafts/submitDraft"
import { useAppDispatch } from "store/hooks"
import { joinDetails } from "utils/joinDetails"
import { preventLineBreaks } from "utils/preventLineBreaks"
import { truncateName } from "utils/truncateName"

import { estimateOrder } from "../estimateOrder"
import { useDraftSubmission } from "../useDraftSubmission"
import { PickupTimeChoice } from "./PickupTimeChoice"
import { RepeatedMealNotice } from "./RepeatedMealNotice"
import { SubmitActions } from "./SubmitActions"
import { SupplierChoice } from "./SupplierChoice"

type ReviewSheetProps = {
  draft: Draft
  teamName: string
  roster: Roster
  reservations: Reservation[]
  onSent: (sentOrder: SentOrder) => void
  onClose: () => void
}

export function ReviewSheet({
  draft,
  teamName,
  roster,
  reservations,
  onSent,
  onClose,
}: ReviewSheetProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [failure, setFailure] = useState<SubmitFailure | null>(null)
  const [isTimeValid, setIsTimeValid] = useState(true)
  const { sendDraft, isSending } = useDraftSubmission(onSent, setFailure)
  const { quantities, supplier, pricesCents } = estimateOrder(roster, draft)
  const isNoteValid = noteSchema.safeParse(draft.note).success

  function sendOrder(): Promise<void> {
    setFailure(null)
    // The order goes to the restaurant that this sheet shows, or is refused.
    return sendDraft({ ...draft, supplierId: supplier?.id ?? null })
  }

  function removeRefusedPeople(employeeIds: string[]): void {
    setFailure(null)
    dispatch(removePeople(draft, employeeIds))
    if (employeeIds.length === draft.people.length) {
      onClose()
    }
  }

  return (
    <Sheet
      title={t("today.reviewSheet.title", {
        people: preventLineBreaks(formatCount(draft.people.length, "person")),
      })}
      subtitle={joinDetails(
        orderTypeLabels[draft.type],
        truncateName(teamName),
        formatDateWithWeekday(draft.serviceDate)
      )}
      isBusy={isSending}
      onClose={onClose}
      footer={
        <SubmitActions
          failure={failure}
          canSend={supplier !== undefined && isTimeValid && isNoteValid}
          isSending={isSending}
          onSend={sendOrder}
          onRemovePeople={removeRefusedPeople}
        />
      }
    >
      {reservations
        .filter(({ type }) => type !== draft.type)
        .map((reservation) => (
          <RepeatedMealNotice
            key={reservation.orderNumber}
            draft={draft}
            meals={roster.settings.mealsByType[draft.type]}
            reservation={reservation}
          />
        ))}
      <View>
        <SupplierChoice
          suppliers={roster.suppliers}
          selectedId={supplier?.id}
          onChange={(supplierId) =>
            dispatch(updateDraft(draft, { supplierId }))
          }
        />
        <PickupTimeChoice
          draft={draft}
          configuredTime={roster.settings.requestedTimeByType[draft.type]}
          onValidityChange={setIsTimeValid}
        />
      </View>
      <NoteField
        isLabelHidden
        label={t("today.reviewSheet.note")}
        value={draft.note}
        onChangeText={(note) => dispatch(updateDraft(draft, { note }))}
      />
      {pricesCents && (
        <CostBreakdown quantities={quantities} pricesCents={pricesCents} />
      )}
    </Sheet>
  )
}

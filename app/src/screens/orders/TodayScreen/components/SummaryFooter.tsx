import { formatCurrency } from "@matula/domain/format/numbers"
import { MAX_PEOPLE_PER_ORDER } from "@matula/domain/limits"
import { calculateTotalCents } from "@matula/domain/orders/cost"
import type { Roster } from "@matula/domain/rosters/schemas"
import { Button } from "components/controls/Button"
import { Notice } from "components/feedback/Notice"
import { Footer } from "components/layout/Footer"
import { QuantityFigures } from "components/orders/QuantityFigures"
import { useIsKeyboardVisible } from "hooks/useIsKeyboardVisible"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import {
  type DraftKey,
  EMPTY_DRAFT_CONTENT,
  selectDraft,
} from "store/drafts/slice"
import { useAppSelector } from "store/hooks"

import { estimateOrder } from "../estimateOrder"

type SummaryFooterProps = {
  draftKey: DraftKey
  roster: Roster
  onReview: () => void
}

export function SummaryFooter({
  draftKey,
  roster,
  onReview,
}: SummaryFooterProps): ReactElement {
  const { t } = useTranslation()
  const isKeyboardVisible = useIsKeyboardVisible()
  const draft = useAppSelector((state) => selectDraft(state, draftKey)) ?? {
    ...draftKey,
    ...EMPTY_DRAFT_CONTENT,
  }
  const { quantities, pricesCents } = estimateOrder(roster, draft)

  function renderAction(): ReactElement {
    if (!pricesCents) {
      return <Notice message={t("today.noPrices")} />
    }
    if (roster.suppliers.length === 0) {
      return <Notice message={t("today.noSupplier")} />
    }
    if (draft.people.length === 0) {
      return (
        <Button isDisabled label={t("today.selectPeople")} onPress={onReview} />
      )
    }
    if (draft.people.length > MAX_PEOPLE_PER_ORDER) {
      return (
        <Notice
          message={t("today.tooManyPeople", { limit: MAX_PEOPLE_PER_ORDER })}
        />
      )
    }
    const total = formatCurrency(calculateTotalCents(quantities, pricesCents))
    return (
      <Button
        label={t("today.review")}
        trailingLabel={total}
        onPress={onReview}
      />
    )
  }

  return (
    <Footer>
      {!isKeyboardVisible && <QuantityFigures quantities={quantities} />}
      {renderAction()}
    </Footer>
  )
}

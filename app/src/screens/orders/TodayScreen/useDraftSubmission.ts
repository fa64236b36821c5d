import { useState } from "react"
import type { Draft } from "store/drafts/slice"
import {
  type SentOrder,
  submitDraft,
  type SubmitFailure,
} from "store/drafts/submitDraft"
import { useAppDispatch } from "store/hooks"

export function useDraftSubmission(
  onSent: (sentOrder: SentOrder) => void,
  onFailure: (failure: SubmitFailure) => void
): { sendDraft: (draft: Draft) => Promise<void>; isSending: boolean } {
  const dispatch = useAppDispatch()
  const [isSending, setIsSending] = useState(false)

  async function sendDraft(draft: Draft): Promise<void> {
    setIsSending(true)
    const outcome = await dispatch(submitDraft(draft))
    setIsSending(false)
    if (outcome.kind === "sent") {
      onSent(outcome)
    } else {
      onFailure(outcome)
    }
  }

  return { sendDraft, isSending }
}

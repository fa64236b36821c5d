import { TextButton } from "components/controls/TextButton"
import { RequestErrorNotice } from "components/feedback/RequestErrorNotice"
import { showSuccessToast } from "components/feedback/toasts"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useRequestCodeMutation } from "services/api/auth"

const RESEND_DELAY_SECONDS = 30

export function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation()
  const [requestCode, { isLoading, error }] = useRequestCodeMutation()
  // Timestamps, not a counter: timers pause while the user reads the e-mail.
  const [sentAtMs, setSentAtMs] = useState(Date.now)
  const [nowMs, setNowMs] = useState(Date.now)
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - sentAtMs) / 1000))
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [])

  async function resendCode(): Promise<void> {
    const result = await requestCode({ email })
    if (!result.error) {
      setSentAtMs(Date.now())
      showSuccessToast(t("account.code.resent"))
    }
  }

  return (
    <>
      <TextButton
        label={
          remainingSeconds > 0
            ? t("account.code.resendIn", { count: remainingSeconds })
            : t("account.code.resend")
        }
        isDisabled={remainingSeconds > 0 || isLoading}
        onPress={resendCode}
      />
      <RequestErrorNotice error={error} />
    </>
  )
}

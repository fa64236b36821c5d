import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@matula/domain/auth/schemas"
import { StackActions, useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { Text } from "components/display/Text"
import { RequestErrorNotice } from "components/feedback/RequestErrorNotice"
import { showErrorToast } from "components/feedback/toasts"
import { TextField } from "components/forms/TextField"
import { Footer } from "components/layout/Footer"
import { ScrollBody } from "components/layout/ScrollBody"
import { StackScreen } from "components/layout/StackScreen"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useVerifyCodeMutation } from "services/api/auth"
import { hasErrorCode } from "services/http/errors"
import { useAppDispatch, useAppSelector } from "store/hooks"
import { signIn } from "store/session/thunks"

import { ResendButton } from "./components/ResendButton"
import { styles } from "./styles"

export function CodeScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const email = useAppSelector((state) => state.session.signInEmail)
  const [code, setCode] = useState("")
  const [verifyCode, { isLoading, error }] = useVerifyCodeMutation()
  const isCodeInvalid = hasErrorCode(error, "invalid_code")

  // The screen's URL can be opened before any e-mail is typed.
  useEffect(() => {
    if (email === "") {
      navigation.dispatch(StackActions.popTo("SignIn"))
    }
  }, [email, navigation])

  async function submitCode(submittedCode: string): Promise<void> {
    const result = await verifyCode({ email, code: submittedCode })
    if (result.data) {
      await dispatch(signIn(result.data)).catch(() =>
        showErrorToast(t("account.code.storageFailed"))
      )
    } else if (hasErrorCode(result.error, "invalid_code")) {
      // A full field would drop the next code that is typed or pasted.
      setCode("")
    }
  }

  // Pasted text may have spaces, or be the e-mail's whole sentence.
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH)
    setCode(digits)
    if (digits.length === CODE_LENGTH && digits !== code) {
      void submitCode(digits)
    }
  }

  return (
    <StackScreen
      title={t("account.signIn.title")}
      onBack={() => navigation.dispatch(StackActions.popTo("SignIn"))}
    >
      <ScrollBody contentStyle={styles.content}>
        <Text role="heading" variant="title">
          {t("account.code.title")}
        </Text>
        <Text color="textSecondary">
          {t("account.code.sentTo", { email, count: CODE_LIFETIME_MINUTES })}
        </Text>
        <TextField
          label={t("account.code.label")}
          hint={t("account.code.hint")}
          error={isCodeInvalid ? error.message : undefined}
          value={code}
          onChangeText={changeCode}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          enterKeyHint="done"
          style={styles.codeInput}
        />
        <ResendButton email={email} />
      </ScrollBody>
      <Footer>
        {!isCodeInvalid && <RequestErrorNotice error={error} />}
        <Button
          label={
            hasErrorCode(error, "no_response")
              ? t("common.retry")
              : t("account.code.submit")
          }
          isLoading={isLoading}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      </Footer>
    </StackScreen>
  )
}

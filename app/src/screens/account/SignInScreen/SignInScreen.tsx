import { zodResolver } from "@hookform/resolvers/zod"
import {
  type CodeRequest,
  codeRequestSchema,
} from "@matula/domain/auth/schemas"
import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { Caption } from "components/display/Caption"
import { Logo } from "components/display/Logo"
import { Text } from "components/display/Text"
import { Notice } from "components/feedback/Notice"
import { FormTextField } from "components/forms/FormTextField"
import { Screen } from "components/layout/Screen"
import { ScrollBody } from "components/layout/ScrollBody"
import { useIsKeyboardVisible } from "hooks/useIsKeyboardVisible"
import { useRuntime } from "hooks/useRuntime"
import type { ReactElement } from "react"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useRequestCodeMutation } from "services/api/auth"
import { getErrorMessage, hasErrorCode } from "services/http/errors"
import { useAppDispatch, useAppSelector } from "store/hooks"
import { setSignInEmail } from "store/session/slice"

import { styles } from "./styles"

export function SignInScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const { signInAccessory } = useRuntime()
  const isKeyboardVisible = useIsKeyboardVisible()
  const { hasExpired, signInEmail } = useAppSelector((state) => state.session)
  const [requestCode, { isLoading, error }] = useRequestCodeMutation()
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: signInEmail },
  })

  async function sendCode({ email }: CodeRequest): Promise<void> {
    dispatch(setSignInEmail(email))
    const result = await requestCode({ email })
    if (hasErrorCode(result.error, "unknown_email")) {
      form.setError("email", { message: result.error.message })
    } else if (!result.error) {
      navigation.navigate("Code")
    }
  }

  const submitForm = form.handleSubmit(sendCode)
  const haveCodeAction = {
    label: t("account.signIn.haveCode"),
    onPress: () => navigation.navigate("Code"),
  }

  return (
    <Screen>
      <ScrollBody contentStyle={styles.content}>
        {!isKeyboardVisible && (
          <View style={styles.logo}>
            <Logo size={72} />
          </View>
        )}
        <View style={styles.heading}>
          <Text role="heading" variant="figureLarge">
            {t("common.appName")}
          </Text>
          <Text color="textSecondary">{t("account.signIn.tagline")}</Text>
        </View>
        {hasExpired && (
          <Notice tone="info" message={t("account.signIn.sessionExpired")} />
        )}
        <FormProvider {...form}>
          <FormTextField
            name="email"
            label={t("account.signIn.email")}
            hint={t("account.signIn.emailHint")}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={isLoading ? undefined : submitForm}
          />
        </FormProvider>
        {error && !hasErrorCode(error, "unknown_email") && (
          <Notice
            tone="error"
            message={getErrorMessage(error)}
            actions={
              hasErrorCode(error, "too_many_codes") &&
              error.details.hasValidCode
                ? [haveCodeAction]
                : []
            }
          />
        )}
        <Button
          label={
            hasErrorCode(error, "no_response")
              ? t("common.retry")
              : t("account.signIn.requestCode")
          }
          isLoading={isLoading}
          onPress={submitForm}
        />
        {signInAccessory}
        <Caption align="center" style={styles.footnote}>
          {t("account.signIn.noAccount")}
        </Caption>
      </ScrollBody>
    </Screen>
  )
}

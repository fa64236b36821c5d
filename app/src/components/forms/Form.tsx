import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { Notice } from "components/feedback/Notice"
import { RequestErrorNotice } from "components/feedback/RequestErrorNotice"
import { showSuccessToast } from "components/feedback/toasts"
import { Footer } from "components/layout/Footer"
import { ConfirmSheet } from "components/sheets/ConfirmSheet"
import { useRuntime } from "hooks/useRuntime"
import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import {
  type FieldValues,
  FormProvider,
  type Path,
  type UseFormReturn,
  useFormState,
} from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
  getErrorMessage,
  isRequestError,
  type RequestError,
} from "services/http/errors"

import { FormBody } from "./FormBody"

type FormProps<Input extends FieldValues, Output> = {
  form: UseFormReturn<Input, unknown, Output>
  submitLabel: string
  successMessage: string
  /** Saves the validated values. It rejects with the request's error. */
  onSubmit: (values: Output) => Promise<unknown>
  /** The field beside which to show each of these refusals. */
  errorFields?: Partial<Record<RequestError["code"], Path<Input>>>
  children: ReactNode
}

/**
 * The body of a pushed form screen. It pins the submit button, returns to the
 * previous screen once saved, and asks before discarding edits.
 */
export function Form<Input extends FieldValues, Output>({
  form,
  submitLabel,
  successMessage,
  onSubmit,
  errorFields = {},
  children,
}: FormProps<Input, Output>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { preventUnload } = useRuntime().platformServices
  const { isDirty, isSubmitting, errors } = useFormState({
    control: form.control,
  })
  const [isSaved, setIsSaved] = useState(false)
  const [requestError, setRequestError] = useState<unknown>()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  )

  const hasUnsavedEdits = isDirty && !isSaved
  usePreventRemove(hasUnsavedEdits, ({ data }) => setBlockedAction(data.action))
  useEffect(
    () => (hasUnsavedEdits ? preventUnload?.() : undefined),
    [hasUnsavedEdits, preventUnload]
  )

  // In an effect, so that `usePreventRemove` has seen `isSaved` first.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack()
    }
  }, [isSaved, navigation])

  async function saveValues(values: Output): Promise<void> {
    try {
      await onSubmit(values)
      showSuccessToast(successMessage)
      setIsSaved(true)
    } catch (error) {
      const fieldName = isRequestError(error) && errorFields[error.code]
      if (fieldName) {
        form.setError(
          fieldName,
          { message: getErrorMessage(error) },
          { shouldFocus: true }
        )
      } else {
        setRequestError(error)
      }
    }
  }

  function submitForm(): Promise<void> {
    setRequestError(undefined)
    return form.handleSubmit(saveValues)()
  }

  return (
    <FormProvider {...form}>
      <FormBody>{children}</FormBody>
      <Footer>
        {Object.keys(errors).length > 0 && (
          <Notice tone="error" message={t("common.form.invalid")} />
        )}
        <RequestErrorNotice error={requestError} />
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </Footer>
      {blockedAction && (
        <ConfirmSheet
          title={t("common.form.discardTitle")}
          message={t("common.form.discardMessage")}
          confirmLabel={t("common.discard")}
          dismissLabel={t("common.form.keepEditing")}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </FormProvider>
  )
}

import type { ImportRequest } from "@matula/domain/imports/schemas"
import { StackActions, useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { ProgressBar } from "components/display/ProgressBar"
import { Notice } from "components/feedback/Notice"
import { RequestErrorNotice } from "components/feedback/RequestErrorNotice"
import { Footer } from "components/layout/Footer"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { importsApi, useImportEmployeesMutation } from "services/api/imports"
import { hasErrorCode } from "services/http/errors"
import { useAppDispatch } from "store/hooks"

type ConfirmFooterProps = { request: ImportRequest; acceptedCount: number }

/** Sends every row, so that the import job also records the rejected ones. */
export function ConfirmFooter({
  request,
  acceptedCount,
}: ConfirmFooterProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const [importEmployees, { data: job, isLoading, error }] =
    useImportEmployeesMutation()
  const [sentFraction, setSentFraction] = useState(0)
  const progressLabel = t("imports.progress.importing")

  // In an effect, so that the result does not open after the user has left.
  useEffect(() => {
    if (job) {
      dispatch(
        importsApi.util.upsertQueryEntries([
          { endpointName: "getImportJob", arg: job.id, value: job },
        ])
      )
      navigation.dispatch(
        StackActions.replace("ImportJob", { importJobId: job.id })
      )
    }
  }, [job, dispatch, navigation])

  return (
    <Footer>
      {hasErrorCode(error, "no_response") ? (
        <Notice tone="error" message={t("imports.preview.unconfirmed")} />
      ) : (
        <RequestErrorNotice error={error} />
      )}
      {isLoading && (
        <ProgressBar
          fraction={sentFraction}
          accessibilityLabel={progressLabel}
        />
      )}
      <Button
        label={
          isLoading
            ? progressLabel
            : t("imports.preview.confirm", { count: acceptedCount })
        }
        isDisabled={acceptedCount === 0}
        isLoading={isLoading}
        onPress={() =>
          importEmployees({ request, onProgress: setSentFraction })
        }
      />
    </Footer>
  )
}

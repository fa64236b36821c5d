import type { ImportRequest } from "@matula/domain/imports/schemas"
import { ErrorState } from "components/feedback/ErrorState"
import { ScrollBody } from "components/layout/ScrollBody"
import type { ReactElement } from "react"

import { styles } from "../styles"
import { useImportPreview } from "../useImportPreview"
import { ConfirmFooter } from "./ConfirmFooter"
import { ImportProgress } from "./ImportProgress"
import { PreviewList } from "./PreviewList"

type ImportReviewProps = { fileCard: ReactElement; request: ImportRequest }

export function ImportReview({
  fileCard,
  request,
}: ImportReviewProps): ReactElement {
  const { preview, error, sentFraction, refreshPreview } =
    useImportPreview(request)

  if (!preview) {
    return (
      <ScrollBody contentStyle={styles.body}>
        {fileCard}
        {error ? (
          <ErrorState
            error={error}
            isRetrying={false}
            onRetry={refreshPreview}
          />
        ) : (
          <ImportProgress step="checking" fraction={sentFraction} />
        )}
      </ScrollBody>
    )
  }
  return (
    <>
      <PreviewList
        fileCard={fileCard}
        preview={preview}
        onRefresh={refreshPreview}
      />
      <ConfirmFooter
        request={request}
        acceptedCount={preview.acceptedRows.length}
      />
    </>
  )
}

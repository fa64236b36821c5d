import { formatList } from "@matula/domain/format/formatList"
import { Notice } from "components/feedback/Notice"
import groupBy from "lodash/groupBy"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useAppSelector } from "store/hooks"
import type { DraftPhoto } from "store/ratingDrafts/slice"

/** One notice for each cause, which names the photos that it affected. */
export function UploadFailures({
  photos,
}: {
  photos: DraftPhoto[]
}): ReactElement[] {
  const { t } = useTranslation()
  const uploads = useAppSelector((state) => state.photoUploads)
  const failures = photos.flatMap(({ id }, index) => {
    const upload = uploads[id]
    return upload?.status === "failed"
      ? { number: String(index + 1), reason: upload.message }
      : []
  })

  return Object.entries(groupBy(failures, "reason")).map(([reason, group]) => (
    <Notice
      key={reason}
      tone="error"
      message={t("ratings.photos.uploadFailed", {
        count: group.length,
        numbers: formatList(group.map(({ number }) => number)),
        reason,
      })}
    />
  ))
}

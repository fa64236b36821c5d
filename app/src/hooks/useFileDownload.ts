import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { type FileRequest, filesApi } from "services/api/files"
import { isRequestError } from "services/http/errors"
import { useAppDispatch } from "store/hooks"

import { useRuntime } from "./useRuntime"

export type DownloadState =
  | { status: "idle" }
  | { status: "downloading"; fraction?: number }
  | { status: "failed"; message: string; retry: () => Promise<void> }

type FileDownload = {
  /** Rendered by `DownloadStatus`. */
  state: DownloadState
  startDownload: (request: FileRequest) => Promise<void>
}

/**
 * Downloads a file from the API and hands it to the `Sharing` service.
 * Unmounting the caller cancels the download.
 */
export function useFileDownload(onShared: () => void): FileDownload {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { sharing } = useRuntime().platformServices
  const [state, setState] = useState<DownloadState>({ status: "idle" })
  const runningDownloadRef = useRef<{ abort: () => void }>(null)

  useEffect(() => () => runningDownloadRef.current?.abort(), [])

  // A throttled progress event can arrive after the request has settled.
  function updateProgress(fraction: number | undefined): void {
    setState((current) =>
      current.status === "downloading" ? { ...current, fraction } : current
    )
  }

  async function startDownload(request: FileRequest): Promise<void> {
    if (runningDownloadRef.current) {
      return
    }
    setState({ status: "downloading" })
    // `track: false` keeps the file's bytes out of the store.
    const download = dispatch(
      filesApi.endpoints.downloadFile.initiate(
        { ...request, onProgress: updateProgress },
        { track: false }
      )
    )
    runningDownloadRef.current = download
    try {
      await sharing.shareFile(await download.unwrap())
      setState({ status: "idle" })
      onShared()
    } catch (error) {
      setState({
        status: "failed",
        message: isRequestError(error)
          ? error.message
          : t("common.download.saveFailed"),
        retry: () => startDownload(request),
      })
    } finally {
      runningDownloadRef.current = null
    }
  }

  return { state, startDownload }
}

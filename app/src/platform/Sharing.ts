export type SharedFile = {
  fileName: string
  mimeType: string
  bytes: ArrayBuffer
}

/** Closing the share sheet is not an error: both functions resolve. */
export type Sharing = {
  /** Opens the share sheet on Android; downloads the file in a browser. */
  shareFile: (file: SharedFile) => Promise<void>
  /** A browser without a share sheet copies the text to the clipboard. */
  shareText: (text: string) => Promise<"shared" | "copied">
}

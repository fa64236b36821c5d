import type { Page } from "@matula/domain/api/lists"
import type {
  ImportJob,
  ImportJobSummary,
  ImportPreview,
  ImportRequest,
} from "@matula/domain/imports/schemas"
import type { AxiosRequestConfig } from "axios"

import { api } from "./api"
import { type Cursor, cursorPaging } from "./paging"

// 5,000 rows are about 500 kB, which a weak signal does not send in 15 s.
const IMPORT_TIMEOUT_MS = 120_000

type ImportUpload = {
  request: ImportRequest
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void
}

function buildImportConfig(
  { request, onProgress }: ImportUpload,
  { dryRun }: { dryRun: boolean }
): AxiosRequestConfig {
  return {
    method: "POST",
    url: "/employees/import",
    data: { ...request, dryRun },
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  }
}

export const importsApi = api.injectEndpoints({
  endpoints: (build) => ({
    previewImport: build.mutation<ImportPreview, ImportUpload>({
      query: (upload) => buildImportConfig(upload, { dryRun: true }),
    }),
    importEmployees: build.mutation<ImportJob, ImportUpload>({
      query: (upload) => buildImportConfig(upload, { dryRun: false }),
      invalidatesTags: ["Company"],
    }),
    listImportJobs: build.infiniteQuery<Page<ImportJobSummary>, string, Cursor>(
      {
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg: companyId, pageParam }) => ({
          url: "/import-jobs",
          params: { companyId, cursor: pageParam },
        }),
        providesTags: ["Company"],
      }
    ),
    getImportJob: build.query<ImportJob, string>({
      query: (importJobId) => ({
        url: `/import-jobs/${encodeURIComponent(importJobId)}`,
      }),
    }),
  }),
})

export const {
  usePreviewImportMutation,
  useImportEmployeesMutation,
  useListImportJobsInfiniteQuery,
  useGetImportJobQuery,
} = importsApi

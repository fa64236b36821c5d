import { formatDateTime } from "@matula/domain/format/dates"
import { TextButton } from "components/controls/TextButton"
import { Caption } from "components/display/Caption"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { hasErrorCode } from "services/http/errors"
import { selectIsOffline } from "store/connection/slice"
import { useAppSelector } from "store/hooks"
import { layout } from "styles/layout"
import { spacing, toneBackgrounds } from "styles/tokens"

import { ErrorState } from "./ErrorState"
import { Skeleton } from "./Skeleton"

/** The result of an RTK Query hook. */
export type QueryState<Data> = {
  currentData?: Data
  error?: unknown
  isFetching: boolean
  fulfilledTimeStamp?: number
  refetch: () => unknown
}

type QueryContentProps<Data> = {
  query: QueryState<Data>
  children: (data: Data) => ReactNode
}

/** Shows a query's skeleton, its error with a retry, or its data and their age. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactElement {
  const { t } = useTranslation()
  const isOffline = useAppSelector(selectIsOffline)
  const { currentData, error, fulfilledTimeStamp, isFetching, refetch } = query

  const isRefused =
    hasErrorCode(error, "forbidden") || hasErrorCode(error, "not_found")
  if (error && (currentData === undefined || isRefused)) {
    return (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    )
  }
  if (currentData === undefined) {
    return (
      <View style={[layout.fill, layout.gutter]}>
        <Skeleton rowCount={6} />
      </View>
    )
  }

  const isStale = isOffline || error !== undefined
  return (
    <>
      {isStale && fulfilledTimeStamp !== undefined && (
        <View style={[layout.row, styles.staleNotice]}>
          <Caption color="warning" style={styles.staleText}>
            {t("common.cachedAt", {
              dateTime: formatDateTime(fulfilledTimeStamp),
            })}
          </Caption>
          {!isOffline && (
            <TextButton label={t("common.refresh")} onPress={refetch} />
          )}
        </View>
      )}
      {children(currentData)}
    </>
  )
}

const styles = StyleSheet.create({
  staleNotice: {
    paddingHorizontal: spacing.gutter,
    backgroundColor: toneBackgrounds.warning,
  },
  staleText: { flex: 1, paddingVertical: spacing.xs },
})

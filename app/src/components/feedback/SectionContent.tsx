import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { getErrorMessage } from "services/http/errors"

import { Notice } from "./Notice"
import type { QueryState } from "./QueryContent"
import { Skeleton } from "./Skeleton"

type SectionContentProps<Data> = {
  query: QueryState<Data>
  children: (data: Data) => ReactNode
}

/** The compact form of `QueryContent`, for one section of a loaded screen. */
export function SectionContent<Data>({
  query: { currentData, error, isFetching, refetch },
  children,
}: SectionContentProps<Data>): ReactNode {
  const { t } = useTranslation()
  if (currentData !== undefined) {
    return children(currentData)
  }
  if (!error) {
    return <Skeleton rowCount={3} />
  }
  return (
    <Notice
      tone="neutral"
      message={getErrorMessage(error)}
      actions={[
        { label: t("common.retry"), onPress: refetch, isDisabled: isFetching },
      ]}
    />
  )
}

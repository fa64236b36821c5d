import { EmptyState } from "components/feedback/EmptyState"
import { Skeleton } from "components/feedback/Skeleton"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"

/** For an id that is not in the cached lists. A running refetch may still bring it. */
export function MissingRecord({
  isFetching,
}: {
  isFetching: boolean
}): ReactElement {
  const { t } = useTranslation()
  if (isFetching) {
    return (
      <View style={layout.gutter}>
        <Skeleton rowCount={3} />
      </View>
    )
  }
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t("organization.missingRecord.title")}
      message={t("organization.missingRecord.message")}
    />
  )
}

import { Button } from "components/controls/Button"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "./EmptyState"

type NoMatchesProps = {
  title: string
  message: string
  onClearFilters?: () => void
}

/** The empty state of a search or a filtered list. */
export function NoMatches({
  title,
  message,
  onClearFilters,
}: NoMatchesProps): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState icon={SearchX} title={title} message={message}>
      {onClearFilters && (
        <Button
          variant="secondary"
          label={t("common.clearFilters")}
          onPress={onClearFilters}
        />
      )}
    </EmptyState>
  )
}

import { Button } from "components/controls/Button"
import { EmptyState } from "components/feedback/EmptyState"
import SearchX from "lucide-react-native/icons/search-x"
import Users from "lucide-react-native/icons/users"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type NoCandidatesProps = {
  reason: "noPeople" | "noMatch"
  /** Omitted when no other team is in scope. */
  onSearchGuests?: () => void
}

export function NoCandidates({
  reason,
  onSearchGuests,
}: NoCandidatesProps): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={reason === "noPeople" ? Users : SearchX}
      title={t(`today.empty.${reason}Title`)}
      message={t(`today.empty.${reason}Message`)}
    >
      {onSearchGuests && (
        <Button
          variant="secondary"
          label={t("today.guests.search")}
          onPress={onSearchGuests}
        />
      )}
    </EmptyState>
  )
}

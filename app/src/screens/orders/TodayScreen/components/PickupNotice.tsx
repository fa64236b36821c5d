import { Notice } from "components/feedback/Notice"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import BellRing from "lucide-react-native/icons/bell-ring"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useOrderLink } from "../useOrderLink"

/** Counts the supervisor's own orders that are ready and not yet picked up. */
export function PickupNotice(): ReactElement | null {
  const { t } = useTranslation()
  const {
    orderCount: count,
    hasNextPage,
    openOrders,
  } = useOrderLink(t("today.pickupListTitle"), {
    companyId: useSelectedCompany().companyIds,
    createdBy: [useCurrentUser().id],
    status: ["ready"],
  })

  if (count === 0) {
    return null
  }
  return (
    <Notice
      tone="success"
      icon={BellRing}
      message={
        hasNextPage
          ? t("today.awaitingManyPickups", { count })
          : t("today.awaitingPickup", { count })
      }
      onPress={openOrders}
    />
  )
}

import type { Order } from "@matula/domain/orders/schemas"
import { Icon } from "components/display/Icon"
import { DownloadStatus } from "components/feedback/DownloadStatus"
import { showErrorToast, showSuccessToast } from "components/feedback/toasts"
import { ListRow } from "components/lists/ListRow"
import { Sheet } from "components/sheets/Sheet"
import { useFileDownload } from "hooks/useFileDownload"
import { useRuntime } from "hooks/useRuntime"
import FileText from "lucide-react-native/icons/file-text"
import MessageCircle from "lucide-react-native/icons/message-circle"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { colors } from "styles/tokens"

import { formatOrderSummary } from "../formatOrderSummary"

type ShareOrderSheetProps = { order: Order; onClose: () => void }

export function ShareOrderSheet({
  order,
  onClose,
}: ShareOrderSheetProps): ReactElement {
  const { t } = useTranslation()
  const { sharing } = useRuntime().platformServices
  const { state, startDownload } = useFileDownload(onClose)

  async function shareSummary(): Promise<void> {
    onClose()
    try {
      const outcome = await sharing.shareText(formatOrderSummary(order))
      if (outcome === "copied") {
        showSuccessToast(t("orders.share.summaryCopied"))
      }
    } catch {
      showErrorToast(t("orders.share.summaryFailed"))
    }
  }

  return (
    <Sheet title={t("orders.share.title")} onClose={onClose}>
      <View>
        <ListRow
          leading={<Icon icon={FileText} />}
          title={t("orders.share.packingList")}
          subtitle={t("orders.share.packingListHint")}
          trailing={
            state.status === "downloading" && (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )
          }
          onPress={() =>
            startDownload({ url: `/orders/${order.id}/packing-list` })
          }
        />
        <ListRow
          leading={<Icon icon={MessageCircle} />}
          title={t("orders.share.summary")}
          subtitle={t("orders.share.summaryHint")}
          onPress={shareSummary}
        />
      </View>
      <DownloadStatus state={state} />
    </Sheet>
  )
}

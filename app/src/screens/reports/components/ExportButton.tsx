import type { ExportGrouping } from "@matula/domain/reports/schemas"
import { Chip } from "components/controls/Chip"
import { IconButton } from "components/controls/IconButton"
import { useDisclosure } from "hooks/useDisclosure"
import Share2 from "lucide-react-native/icons/share-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ExportSheet } from "./ExportSheet"

type ExportButtonProps = { initialGrouping: ExportGrouping; hasLabel?: boolean }

export function ExportButton({
  initialGrouping,
  hasLabel = false,
}: ExportButtonProps): ReactElement {
  const { t } = useTranslation()
  const sheet = useDisclosure()
  const label = t("reports.export.title")
  return (
    <>
      {hasLabel ? (
        <Chip
          icon={Share2}
          color="primary"
          label={label}
          onPress={sheet.open}
        />
      ) : (
        <IconButton
          icon={Share2}
          accessibilityLabel={label}
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && (
        <ExportSheet initialGrouping={initialGrouping} onClose={sheet.close} />
      )}
    </>
  )
}

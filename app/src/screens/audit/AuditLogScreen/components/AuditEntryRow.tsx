import type {
  AuditAction,
  AuditEntry,
  AuditKind,
} from "@matula/domain/audit/schemas"
import { toLocalDateTime } from "@matula/domain/time/localTime"
import { Caption } from "components/display/Caption"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import type { LucideIcon } from "lucide-react-native"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import IdCard from "lucide-react-native/icons/id-card"
import KeyRound from "lucide-react-native/icons/key-round"
import Network from "lucide-react-native/icons/network"
import Settings from "lucide-react-native/icons/settings"
import Store from "lucide-react-native/icons/store"
import Trees from "lucide-react-native/icons/trees"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"
import { type Tone, toneBackgrounds } from "styles/tokens"

import { styles } from "../styles"
import { FieldChangeRow } from "./FieldChangeRow"

const iconsByKind: Record<AuditKind, LucideIcon> = {
  settings: Settings,
  front: Trees,
  team: Network,
  employee: IdCard,
  supplier: Store,
  membership: KeyRound,
  import: FileSpreadsheet,
}

const tonesByAction: Record<AuditAction, Tone> = {
  created: "success",
  updated: "neutral",
  removed: "error",
}

export const AuditEntryRow = memo(function AuditEntryRow({
  entry,
}: {
  entry: AuditEntry
}): ReactElement {
  const { t } = useTranslation()
  const { kind, action, subjectName, userName, changes } = entry
  const tone = tonesByAction[action]
  const summary = t(`audit.summaries.${kind}`, { context: action })
  // A created or removed record has one value a field; the first is its name.
  const recordFields = changes
    .map(({ label, oldValue, newValue }) => ({
      label,
      value: newValue ?? oldValue,
    }))
    .filter(({ value }, index) => index > 0 || value !== subjectName)

  return (
    <View accessible role="article" style={[styles.entry, layout.divider]}>
      <View style={[styles.badge, { backgroundColor: toneBackgrounds[tone] }]}>
        <Icon icon={iconsByKind[kind]} color={tone} size={18} />
      </View>
      <View style={[layout.fill, layout.tightStack]}>
        <View>
          <View style={styles.heading}>
            <Text variant="bodyStrong" style={layout.fill}>
              {subjectName}
            </Text>
            <Caption>{toLocalDateTime(new Date(entry.at)).time}</Caption>
          </View>
          <Caption>{t("audit.byUser", { summary, userName })}</Caption>
        </View>
        {action === "updated" ? (
          changes.map((change) => (
            <FieldChangeRow key={change.label} change={change} />
          ))
        ) : (
          <View style={styles.fields}>
            {recordFields.map(({ label, value }) => (
              <Caption key={label}>
                {label}: <Text variant="captionStrong">{value}</Text>
              </Caption>
            ))}
          </View>
        )}
      </View>
    </View>
  )
})

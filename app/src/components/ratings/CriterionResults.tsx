import { formatList } from "@matula/domain/format/formatList"
import { criterionLabels } from "@matula/domain/ratings/criteria"
import type { Criterion } from "@matula/domain/ratings/schemas"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import partition from "lodash/partition"
import Check from "lucide-react-native/icons/check"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { spacing } from "styles/tokens"

type ResultRowProps = Omit<Criterion, "code"> & { label: string }

function ResultRow({
  label,
  compliant,
  comment,
}: ResultRowProps): ReactElement {
  const { t } = useTranslation()
  const result = compliant ? t("ratings.compliant") : t("ratings.nonCompliant")
  return (
    <View role="listitem" style={styles.row}>
      <View accessible role="img" aria-label={result} style={styles.mark}>
        <Icon
          icon={compliant ? Check : X}
          color={compliant ? "success" : "error"}
          size={18}
        />
      </View>
      <View style={layout.fill}>
        <Text
          variant={compliant ? "caption" : "bodyStrong"}
          color={compliant ? "textSecondary" : "error"}
        >
          {label}
        </Text>
        {comment !== null && <Text>{comment}</Text>}
      </View>
    </View>
  )
}

/** Non-compliant criteria first. Those with nothing to read share the last row. */
export function CriterionResults({
  criteria,
}: {
  criteria: Criterion[]
}): ReactElement {
  const [compliant, nonCompliant] = partition(criteria, "compliant")
  const [commented, uncommented] = partition(compliant, "comment")
  return (
    <View role="list" style={layout.tightStack}>
      {[...nonCompliant, ...commented].map(({ code, ...result }) => (
        <ResultRow key={code} label={criterionLabels[code]} {...result} />
      ))}
      {uncommented.length > 0 && (
        <ResultRow
          compliant
          label={formatList(
            uncommented.map(({ code }) => criterionLabels[code])
          )}
          comment={null}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  mark: { paddingTop: 1 },
})

import { SETUP_STEPS } from "@matula/domain/setup/schemas"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { ProgressBar } from "components/display/ProgressBar"
import { SectionTitle } from "components/display/SectionTitle"
import { Notice } from "components/feedback/Notice"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useGetSetupQuery } from "services/api/setup"
import { spacing } from "styles/tokens"

import { SetupStepRow } from "./SetupStepRow"

/** What a new company lacks before its first order. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation()
  const { currentData: setup } = useGetSetupQuery(useSelectedCompany().id)
  const [hasShownSteps, setHasShownSteps] = useState(false)

  if (!setup) {
    return null
  }
  if (setup.missingSteps.length === 0) {
    return hasShownSteps ? (
      <View style={styles.container}>
        <Notice tone="success" message={t("organization.setup.complete")} />
      </View>
    ) : null
  }
  if (!hasShownSteps) {
    setHasShownSteps(true)
  }

  const stepCount = SETUP_STEPS.length
  const doneCount = stepCount - setup.missingSteps.length
  const progress = t("organization.setup.progress", { doneCount, stepCount })
  return (
    <Card variant="outlined" style={styles.container}>
      <View>
        <SectionTitle title={t("organization.setup.title")} />
        <Caption>{progress}</Caption>
      </View>
      <ProgressBar
        fraction={doneCount / stepCount}
        color="success"
        accessibilityLabel={progress}
      />
      <View>
        {setup.missingSteps.map((step, index) => (
          <SetupStepRow
            key={step}
            step={step}
            stepNumber={doneCount + index + 1}
            setup={setup}
          />
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({ container: { marginVertical: spacing.sm } })

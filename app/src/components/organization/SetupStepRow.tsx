import type { Setup, SetupStep } from "@matula/domain/setup/schemas"
import { Button } from "components/controls/Button"
import { Touchable } from "components/controls/Touchable"
import { Caption } from "components/display/Caption"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { radii, sizes, spacing, toneBackgrounds } from "styles/tokens"

import { useOpenSetupStep } from "./useOpenSetupStep"

type SetupStepRowProps = {
  step: SetupStep
  stepNumber: number
  setup: Setup
}

const MARK_SIZE = 28

const prerequisites: Partial<Record<SetupStep, SetupStep>> = {
  team: "front",
  employees: "team",
  supplier: "front",
  restaurantUser: "supplier",
  supervisor: "team",
}

/** A missing step. The first one also shows its explanation and its button. */
export function SetupStepRow({
  step,
  stepNumber,
  setup,
}: SetupStepRowProps): ReactElement {
  const { t } = useTranslation()
  const openStep = useOpenSetupStep(setup)
  const isNext = step === setup.missingSteps[0]
  const isBlocked = setup.missingSteps.some(
    (missingStep) => missingStep === prerequisites[step]
  )
  const tone = isNext ? "primary" : "neutral"

  const heading = (
    <>
      <View style={[styles.mark, { backgroundColor: toneBackgrounds[tone] }]}>
        <Text variant="captionStrong" color={tone} allowFontScaling={false}>
          {stepNumber}
        </Text>
      </View>
      <Text
        variant={isNext ? "bodyBold" : "body"}
        color={isBlocked ? "textSecondary" : "text"}
        style={layout.fill}
      >
        {t(`organization.setup.steps.${step}.title`)}
      </Text>
    </>
  )

  if (!isNext) {
    return (
      <Touchable
        disabled={isBlocked}
        onPress={() => openStep(step)}
        style={styles.row}
      >
        {heading}
        {!isBlocked && (
          <Icon icon={ChevronRight} color="textSecondary" size={20} />
        )}
      </Touchable>
    )
  }
  return (
    <View>
      <View style={styles.row}>{heading}</View>
      <View style={styles.details}>
        <Caption style={styles.hint}>
          {t(`organization.setup.steps.${step}.hint`)}
        </Caption>
        <Button
          label={t(`organization.setup.steps.${step}.action`)}
          onPress={() => openStep(step)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  details: {
    gap: spacing.sm,
    marginTop: -spacing.sm,
    paddingBottom: spacing.sm,
  },
  hint: { paddingLeft: MARK_SIZE + spacing.md, paddingBottom: spacing.xs },
})

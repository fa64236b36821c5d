import {
  type Setup,
  SETUP_STEPS,
  type SetupStep,
} from "@matula/domain/setup/schemas"
import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { TextButton } from "components/controls/TextButton"
import { Touchable } from "components/controls/Touchable"
import { Caption } from "components/display/Caption"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import Check from "lucide-react-native/icons/check"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import {
  radii,
  sizes,
  spacing,
  type Tone,
  toneBackgrounds,
} from "styles/tokens"

import { useOpenSetupStep } from "./useOpenSetupStep"

type StepState = "done" | "next" | "available" | "blocked"

const MARK_SIZE = 28

const prerequisites: Partial<Record<SetupStep, SetupStep>> = {
  team: "front",
  employees: "team",
  supplier: "front",
  restaurantUser: "supplier",
}

const markTones: Record<StepState, Tone> = {
  done: "success",
  next: "primary",
  available: "neutral",
  blocked: "neutral",
}

function getStepState(step: SetupStep, missingSteps: SetupStep[]): StepState {
  if (!missingSteps.includes(step)) {
    return "done"
  }
  if (step === missingSteps[0]) {
    return "next"
  }
  return missingSteps.some((missingStep) => missingStep === prerequisites[step])
    ? "blocked"
    : "available"
}

export function SetupStepRow({
  step,
  setup,
}: {
  step: SetupStep
  setup: Setup
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openStep = useOpenSetupStep(setup)
  const state = getStepState(step, setup.missingSteps)
  const tone = markTones[state]
  const title = t(`organization.setup.steps.${step}.title`)

  const content = (
    <>
      <View style={[styles.mark, { backgroundColor: toneBackgrounds[tone] }]}>
        {state === "done" ? (
          <Icon icon={Check} color={tone} size={16} />
        ) : (
          <Text variant="captionStrong" color={tone} allowFontScaling={false}>
            {SETUP_STEPS.indexOf(step) + 1}
          </Text>
        )}
      </View>
      <Text
        variant={state === "next" ? "bodyBold" : "body"}
        color={
          state === "done" || state === "blocked" ? "textSecondary" : "text"
        }
        style={layout.fill}
      >
        {title}
      </Text>
    </>
  )

  return (
    <View role="listitem">
      {state === "available" ? (
        <Touchable onPress={() => openStep(step)} style={styles.row}>
          {content}
          <Icon icon={ChevronRight} color="textSecondary" size={20} />
        </Touchable>
      ) : (
        <View
          accessible
          role="group"
          aria-label={
            state === "done"
              ? t("organization.setup.stepDone", { title })
              : title
          }
          style={styles.row}
        >
          {content}
        </View>
      )}
      {state === "next" && (
        <View style={styles.details}>
          <Caption>{t(`organization.setup.steps.${step}.hint`)}</Caption>
          <Button
            label={t(`organization.setup.steps.${step}.action`)}
            onPress={() => openStep(step)}
          />
          {step === "employees" && (
            <TextButton
              icon={FileSpreadsheet}
              label={t("organization.setup.importEmployees")}
              onPress={() => navigation.navigate("EmployeeImport")}
            />
          )}
        </View>
      )}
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
    paddingLeft: MARK_SIZE + spacing.md,
    paddingBottom: spacing.sm,
  },
})

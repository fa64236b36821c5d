import { formatCount } from "@matula/domain/format/counts"
import type { Front } from "@matula/domain/fronts/schemas"
import type { MissingTeam } from "@matula/domain/imports/teamNames"
import { Button } from "components/controls/Button"
import { TextButton } from "components/controls/TextButton"
import { RequestErrorNotice } from "components/feedback/RequestErrorNotice"
import { showSuccessToast } from "components/feedback/toasts"
import { SelectField } from "components/forms/SelectField"
import { OptionListSheet } from "components/sheets/OptionListSheet"
import xor from "lodash/xor"
import ListChecks from "lucide-react-native/icons/list-checks"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useCreateTeamsMutation } from "services/api/teams"

type MissingTeamsSheetProps = {
  missingTeams: MissingTeam[]
  fronts: Front[]
  onCreated: () => void
  onClose: () => void
}

/** No team starts checked: an unknown name may be a typing mistake. */
export function MissingTeamsSheet({
  missingTeams,
  fronts,
  onCreated,
  onClose,
}: MissingTeamsSheetProps): ReactElement {
  const { t } = useTranslation()
  const [createTeams, { isLoading, error }] = useCreateTeamsMutation()
  const [names, setNames] = useState<string[]>([])
  const [frontId, setFrontId] = useState(
    fronts.length === 1 ? fronts[0]?.id : undefined
  )
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const front = fronts.find(({ id }) => id === frontId)
  const areAllChecked = names.length === missingTeams.length

  function toggleAll(): void {
    setNames(areAllChecked ? [] : missingTeams.map((team) => team.name))
  }

  async function submitTeams(): Promise<void> {
    setHasSubmitted(true)
    if (!front) {
      return
    }
    const { data } = await createTeams({
      companyId: front.companyId,
      frontId: front.id,
      names,
    })
    if (data) {
      showSuccessToast(
        t("imports.missingTeams.created", { count: names.length })
      )
      onClose()
      onCreated()
    }
  }

  const footer = (
    <>
      {missingTeams.length > 1 && (
        <TextButton
          icon={ListChecks}
          label={
            areAllChecked
              ? t("imports.missingTeams.clearAll")
              : t("imports.missingTeams.selectAll")
          }
          isDisabled={isLoading}
          onPress={toggleAll}
        />
      )}
      <SelectField
        label={t("common.front")}
        options={fronts.map(({ id, name }) => ({ value: id, label: name }))}
        value={frontId}
        onChange={setFrontId}
        error={
          hasSubmitted && !front
            ? t("imports.missingTeams.chooseFront")
            : undefined
        }
      />
      <RequestErrorNotice error={error} />
      <Button
        label={t("imports.missingTeams.create", { count: names.length })}
        isDisabled={names.length === 0}
        isLoading={isLoading}
        onPress={submitTeams}
      />
    </>
  )
  return (
    <OptionListSheet
      title={t("imports.missingTeams.title")}
      role="checkbox"
      options={missingTeams.map(({ name, rowCount }) => ({
        value: name,
        label: name,
        description: formatCount(rowCount, "person"),
      }))}
      checkedValues={names}
      onPressOption={(name) => !isLoading && setNames(xor(names, [name]))}
      footer={footer}
      isBusy={isLoading}
      onClose={onClose}
    />
  )
}

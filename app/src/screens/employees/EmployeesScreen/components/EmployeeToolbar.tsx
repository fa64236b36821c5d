import { ChipRow } from "components/controls/ChipRow"
import { OptionFilter } from "components/filters/OptionFilter"
import { FrontFilter, TeamFilter } from "components/filters/RecordFilters"
import { SearchField } from "components/forms/SearchField"
import { Toolbar } from "components/layout/Toolbar"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { toOptions } from "utils/toOptions"

import type { EmployeeFilterControls } from "../useEmployeeFilters"

export function EmployeeToolbar({
  controls,
}: {
  controls: EmployeeFilterControls
}): ReactElement {
  const { t } = useTranslation()
  const { chipValues, updateChipValues } = controls
  const stateLabels = {
    active: t("employees.state.active"),
    inactive: t("employees.state.inactive"),
  }

  return (
    <Toolbar>
      <SearchField
        placeholder={t("common.searchPeople")}
        {...controls.searchField}
      />
      <ChipRow
        onClear={controls.hasChipValues ? controls.clearFilters : undefined}
      >
        <FrontFilter
          values={chipValues.frontId}
          onChange={(frontId) => updateChipValues({ frontId })}
        />
        <TeamFilter
          values={chipValues.teamId}
          onChange={(teamId) => updateChipValues({ teamId })}
        />
        <OptionFilter
          title={t("employees.state.title")}
          options={toOptions(stateLabels)}
          values={chipValues.state}
          onChange={(state) => updateChipValues({ state })}
        />
      </ChipRow>
    </Toolbar>
  )
}

import { formatNumber } from "@matula/domain/format/numbers"
import {
  getRowOutcome,
  type RowOutcome,
} from "@matula/domain/imports/getRowOutcome"
import type {
  AcceptedRow,
  ImportPreview,
  RejectedRow,
} from "@matula/domain/imports/schemas"
import { listMissingTeams } from "@matula/domain/imports/teamNames"
import { Chip } from "components/controls/Chip"
import { List } from "components/lists/List"
import { useDisclosure } from "hooks/useDisclosure"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import sortBy from "lodash/sortBy"
import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useListFrontsQuery } from "services/api/fronts"
import { layout } from "styles/layout"
import { joinDetails } from "utils/joinDetails"

import { ImportFigures } from "../../components/ImportFigures"
import { SpreadsheetRow } from "../../components/SpreadsheetRow"
import { styles } from "../styles"
import { MissingTeamsNotice } from "./MissingTeamsNotice"
import { MissingTeamsSheet } from "./MissingTeamsSheet"

type PreviewListProps = {
  fileCard: ReactElement
  preview: ImportPreview
  onRefresh: () => void
}

const OUTCOME_ORDER: RowOutcome[] = ["changed", "created", "unchanged"]

/** Rejected rows come first, then `OUTCOME_ORDER`; each group is in file order. */
function sortRows({
  errors,
  acceptedRows,
}: ImportPreview): (RejectedRow | AcceptedRow)[] {
  return [
    ...errors,
    ...sortBy(acceptedRows, (row) => OUTCOME_ORDER.indexOf(getRowOutcome(row))),
  ]
}

export function PreviewList({
  fileCard,
  preview,
  onRefresh,
}: PreviewListProps): ReactElement {
  const { t } = useTranslation()
  const [showsOnlyErrors, setShowsOnlyErrors] = useState(false)
  const allRows = useMemo(() => sortRows(preview), [preview])
  const { errors, acceptedRows } = preview
  const errorsLabel = t("imports.counts.withErrors")

  const teamsSheet = useDisclosure()
  const missingTeams = useMemo(() => listMissingTeams(errors), [errors])
  const { data: fronts } = useListFrontsQuery({
    companyId: useSelectedCompany().companyIds,
  })
  const activeFronts = fronts?.filter((front) => front.active) ?? []

  const header = (
    <View style={styles.listHeader}>
      {fileCard}
      <ImportFigures counts={preview} rejectedLabel={errorsLabel} />
      {fronts && missingTeams.length > 0 && (
        <MissingTeamsNotice
          teamCount={missingTeams.length}
          hasActiveFront={activeFronts.length > 0}
          onCreateTeams={teamsSheet.open}
        />
      )}
      {errors.length > 0 && acceptedRows.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t("imports.preview.filter")}
          style={layout.wrappingRow}
        >
          <Chip
            role="radio"
            label={joinDetails(
              t("imports.preview.allRows"),
              formatNumber(allRows.length)
            )}
            isSelected={!showsOnlyErrors}
            onPress={() => setShowsOnlyErrors(false)}
          />
          <Chip
            role="radio"
            label={joinDetails(errorsLabel, formatNumber(errors.length))}
            isSelected={showsOnlyErrors}
            onPress={() => setShowsOnlyErrors(true)}
          />
        </View>
      )}
    </View>
  )
  return (
    <>
      <List
        data={showsOnlyErrors ? errors : allRows}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={({ item }) => <SpreadsheetRow row={item} />}
        ListHeaderComponent={header}
        onRefresh={onRefresh}
      />
      {teamsSheet.isOpen && (
        <MissingTeamsSheet
          missingTeams={missingTeams}
          fronts={activeFronts}
          onCreated={onRefresh}
          onClose={teamsSheet.close}
        />
      )}
    </>
  )
}

import { getRowOutcome } from "@matula/domain/imports/getRowOutcome"
import type { AcceptedRow, RejectedRow } from "@matula/domain/imports/schemas"
import { Caption } from "components/display/Caption"
import { Icon } from "components/display/Icon"
import { Tag } from "components/display/Tag"
import { ListRow } from "components/lists/ListRow"
import { t } from "i18next"
import Ban from "lucide-react-native/icons/ban"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CirclePlus from "lucide-react-native/icons/circle-plus"
import CircleX from "lucide-react-native/icons/circle-x"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import { memo, type ReactElement } from "react"
import { joinDetails } from "utils/joinDetails"

const outcomeIcons = {
  rejected: <Icon icon={CircleX} color="error" />,
  created: <Icon icon={CirclePlus} color="success" />,
  changed: <Icon icon={RefreshCw} color="info" />,
  unchanged: <Icon icon={CircleCheck} color="textSecondary" />,
}

function describeAcceptedRow(row: AcceptedRow): string {
  const { employee, fullName, teamName } = row
  if (!employee) {
    return joinDetails(t("imports.preview.created"), teamName, row.registration)
  }
  const changes = [
    employee.fullName !== fullName &&
      t("imports.preview.renamed", { fullName: employee.fullName }),
    employee.teamName !== teamName &&
      t("imports.preview.moved", {
        oldTeamName: employee.teamName,
        newTeamName: teamName,
      }),
  ]
  return (
    changes.filter(Boolean).join("\n") ||
    joinDetails(t("imports.preview.unchanged"), teamName)
  )
}

/** A row of the file, with what the import does to it. */
export const SpreadsheetRow = memo(function SpreadsheetRow({
  row,
}: {
  row: AcceptedRow | RejectedRow
}): ReactElement {
  const rowNumber = (
    <Caption>{t("imports.rowNumber", { rowNumber: row.rowNumber })}</Caption>
  )

  if ("message" in row) {
    return (
      <ListRow
        title={
          row.fullName || joinDetails(t("imports.unnamedRow"), row.registration)
        }
        subtitle={row.message}
        subtitleColor="error"
        leading={outcomeIcons.rejected}
        trailing={rowNumber}
      />
    )
  }
  return (
    <ListRow
      title={row.fullName}
      subtitle={describeAcceptedRow(row)}
      leading={outcomeIcons[getRowOutcome(row)]}
      trailing={rowNumber}
    >
      {row.employee?.active === false && (
        <Tag
          tone="warning"
          icon={Ban}
          label={t("imports.preview.staysInactive")}
        />
      )}
    </ListRow>
  )
})

import { useNavigation } from "@react-navigation/native"
import { ExpandButton } from "components/controls/ExpandButton"
import { TextButton } from "components/controls/TextButton"
import { EmptyState } from "components/feedback/EmptyState"
import { NoMatches } from "components/feedback/NoMatches"
import { SearchField } from "components/forms/SearchField"
import { Toolbar } from "components/layout/Toolbar"
import { List } from "components/lists/List"
import { ListRow } from "components/lists/ListRow"
import Network from "lucide-react-native/icons/network"
import Plus from "lucide-react-native/icons/plus"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import type { Organization } from "services/api/organization"
import { joinDetails } from "utils/joinDetails"

import {
  buildOrganizationRows,
  type OrganizationRow,
} from "../buildOrganizationRows"
import { styles } from "../styles"
import { FrontHeading } from "./FrontHeading"
import { TeamRow } from "./TeamRow"

const MAX_RECORDS_WITHOUT_SEARCH = 15

type OrganizationListProps = {
  organization: Organization
  onRefresh: () => unknown
}

export function OrganizationList({
  organization,
  onRefresh,
}: OrganizationListProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [searchText, setSearchText] = useState("")
  const [isInactiveExpanded, setIsInactiveExpanded] = useState(false)
  const { fronts, teams, suppliers } = organization
  const hasSearch = fronts.length + teams.length > MAX_RECORDS_WITHOUT_SEARCH

  const { activeRows, inactiveRows } = buildOrganizationRows(
    organization,
    searchText
  )
  const rows = [...activeRows]
  const isSearching = searchText.trim() !== ""
  if (inactiveRows.length > 0 && !isSearching) {
    rows.push({ kind: "inactiveToggle", key: "inactiveToggle" })
  }
  if (isInactiveExpanded || isSearching) {
    rows.push(...inactiveRows)
  }

  function renderRow(row: OrganizationRow): ReactElement {
    switch (row.kind) {
      case "front":
        return <FrontHeading front={row.front} suppliers={suppliers} />
      case "team":
        return <TeamRow team={row.team} />
      case "newTeam":
        return (
          <TextButton
            icon={Plus}
            label={t("organization.team.new")}
            accessibilityLabel={t("organization.team.newInFront", {
              name: row.front.name,
            })}
            onPress={() =>
              navigation.navigate("TeamForm", { frontId: row.front.id })
            }
          />
        )
      case "inactiveToggle":
        return (
          <ExpandButton
            label={joinDetails(
              t("organization.inactiveSection"),
              String(inactiveRows.length)
            )}
            isExpanded={isInactiveExpanded}
            onChange={setIsInactiveExpanded}
          />
        )
      case "inactiveFront":
        return (
          <ListRow
            title={row.front.name}
            titleColor="textSecondary"
            subtitle={t("organization.front.deactivated")}
            onPress={() =>
              navigation.navigate("FrontForm", { frontId: row.front.id })
            }
          />
        )
    }
  }

  const emptyState =
    fronts.length === 0 ? (
      <EmptyState
        icon={Network}
        title={t("organization.noFronts.title")}
        message={t("organization.noFronts.message")}
      />
    ) : (
      <NoMatches
        title={t("organization.noMatches.title")}
        message={t("organization.noMatches.message")}
      />
    )
  return (
    <>
      {hasSearch && (
        <Toolbar>
          <SearchField
            placeholder={t("organization.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Toolbar>
      )}
      <List
        style={hasSearch ? undefined : styles.listWithoutSearch}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => renderRow(item)}
        onRefresh={onRefresh}
        ListEmptyComponent={emptyState}
      />
    </>
  )
}

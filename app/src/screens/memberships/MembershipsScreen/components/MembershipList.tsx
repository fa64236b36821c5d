import { roleLabels } from "@matula/domain/format/labels"
import { ChipRow } from "components/controls/ChipRow"
import { EmptyState } from "components/feedback/EmptyState"
import { NoMatches } from "components/feedback/NoMatches"
import { OptionFilter } from "components/filters/OptionFilter"
import { FrontFilter } from "components/filters/RecordFilters"
import { SearchField } from "components/forms/SearchField"
import { Toolbar } from "components/layout/Toolbar"
import { List } from "components/lists/List"
import UserPlus from "lucide-react-native/icons/user-plus"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import type { Organization } from "services/api/organization"
import { toOptions } from "utils/toOptions"

import { filterMemberships, type MembershipFilters } from "../filterMemberships"
import { MembershipRow } from "./MembershipRow"

type MembershipListProps = {
  organization: Organization
  onRefresh: () => unknown
}

const NO_FILTERS: MembershipFilters = {
  searchText: "",
  roles: [],
  frontIds: [],
}

export function MembershipList({
  organization,
  onRefresh,
}: MembershipListProps): ReactElement {
  const { t } = useTranslation()
  const [filters, setFilters] = useState(NO_FILTERS)
  const memberships = filterMemberships(organization.memberships, filters)
  const isOnlyUser =
    organization.memberships.length === 1 && memberships.length === 1
  const hasChipValues = filters.roles.length > 0 || filters.frontIds.length > 0

  function clearFilters(): void {
    setFilters(NO_FILTERS)
  }

  const emptyState = (
    <NoMatches
      title={t("memberships.empty.title")}
      message={t("memberships.empty.message")}
      onClearFilters={clearFilters}
    />
  )
  const onlyUserState = (
    <EmptyState
      icon={UserPlus}
      title={t("memberships.onlyAdmin.title")}
      message={t("memberships.onlyAdmin.message")}
    />
  )

  return (
    <>
      <Toolbar>
        <SearchField
          placeholder={t("memberships.search")}
          value={filters.searchText}
          onChangeText={(searchText) => setFilters({ ...filters, searchText })}
        />
        <ChipRow onClear={hasChipValues ? clearFilters : undefined}>
          <OptionFilter
            title={t("memberships.roleFilter")}
            options={toOptions(roleLabels)}
            values={filters.roles}
            onChange={(roles) => setFilters({ ...filters, roles })}
          />
          <FrontFilter
            values={filters.frontIds}
            onChange={(frontIds) => setFilters({ ...filters, frontIds })}
          />
        </ChipRow>
      </Toolbar>
      <List
        data={memberships}
        keyExtractor={(membership) => membership.id}
        renderItem={({ item }) => (
          <MembershipRow membership={item} organization={organization} />
        )}
        onRefresh={onRefresh}
        ListEmptyComponent={emptyState}
        ListFooterComponent={isOnlyUser ? onlyUserState : null}
      />
    </>
  )
}

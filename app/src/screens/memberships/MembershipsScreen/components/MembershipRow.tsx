import type { Role } from "@matula/domain/access/roles"
import { roleLabels } from "@matula/domain/format/labels"
import type { Membership } from "@matula/domain/memberships/schemas"
import { useNavigation } from "@react-navigation/native"
import { Caption } from "components/display/Caption"
import { Tag } from "components/display/Tag"
import { ListRow } from "components/lists/ListRow"
import { summarizeFronts } from "components/organization/summarizeFronts"
import { useCurrentUser } from "hooks/useCurrentUser"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Organization } from "services/api/organization"
import { layout } from "styles/layout"
import type { Tone } from "styles/tokens"
import { joinDetails } from "utils/joinDetails"

type MembershipRowProps = { membership: Membership; organization: Organization }

const roleTones: Record<Role, Tone> = {
  supervisor: "success",
  admin: "primary",
  management: "info",
  restaurant: "warning",
  spectator: "neutral",
}

function formatScope(
  { frontIds, supplierId }: Membership,
  { fronts, suppliers }: Organization
): string {
  const supplier = suppliers.find(({ id }) => id === supplierId)
  return supplier && frontIds.length === 0
    ? supplier.name
    : joinDetails(supplier?.name, summarizeFronts(frontIds, fronts))
}

export function MembershipRow({
  membership,
  organization,
}: MembershipRowProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id: membershipId, userId, name, email, role } = membership
  const isCurrentUser = useCurrentUser().id === userId

  return (
    <ListRow
      title={isCurrentUser ? t("memberships.ownName", { name }) : name}
      subtitle={email}
      onPress={() => navigation.navigate("MembershipForm", { membershipId })}
    >
      <Tag label={roleLabels[role]} tone={roleTones[role]} />
      <Caption numberOfLines={2} style={layout.fill}>
        {formatScope(membership, organization)}
      </Caption>
    </ListRow>
  )
}

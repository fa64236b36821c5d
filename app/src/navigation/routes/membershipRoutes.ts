import { MembershipFormScreen } from "screens/memberships/MembershipFormScreen/MembershipFormScreen"

import { useIsAdmin } from "../conditions"

export const membershipRoutes = {
  MembershipForm: {
    if: useIsAdmin,
    screen: MembershipFormScreen,
    linking: "usuarios/cadastro/:membershipId?",
  },
}

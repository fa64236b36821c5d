import { FrontFormScreen } from "screens/organization/FrontFormScreen/FrontFormScreen"
import { SupplierFormScreen } from "screens/organization/SupplierFormScreen/SupplierFormScreen"
import { SuppliersScreen } from "screens/organization/SuppliersScreen/SuppliersScreen"
import { TeamDetailScreen } from "screens/organization/TeamDetailScreen/TeamDetailScreen"
import { TeamFormScreen } from "screens/organization/TeamFormScreen/TeamFormScreen"

import { useIsAdmin } from "../conditions"

export const organizationRoutes = {
  FrontForm: {
    if: useIsAdmin,
    screen: FrontFormScreen,
    linking: "frentes/cadastro/:frontId?",
  },
  TeamForm: {
    if: useIsAdmin,
    screen: TeamFormScreen,
    linking: "equipes/cadastro/:teamId?",
  },
  TeamDetail: {
    if: useIsAdmin,
    screen: TeamDetailScreen,
    linking: "equipes/:teamId",
  },
  Suppliers: {
    if: useIsAdmin,
    screen: SuppliersScreen,
    linking: "restaurantes",
  },
  SupplierForm: {
    if: useIsAdmin,
    screen: SupplierFormScreen,
    linking: "restaurantes/cadastro/:supplierId?",
  },
}

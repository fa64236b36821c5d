import { IceFormScreen } from "screens/settings/IceFormScreen/IceFormScreen"
import { OrderTypeFormScreen } from "screens/settings/OrderTypeFormScreen/OrderTypeFormScreen"
import { PricesFormScreen } from "screens/settings/PricesFormScreen/PricesFormScreen"

import { useIsAdmin } from "../conditions"

export const settingsRoutes = {
  PricesForm: {
    if: useIsAdmin,
    screen: PricesFormScreen,
    linking: "ajustes/precos",
  },
  IceForm: { if: useIsAdmin, screen: IceFormScreen, linking: "ajustes/gelo" },
  OrderTypeForm: {
    if: useIsAdmin,
    screen: OrderTypeFormScreen,
    linking: "ajustes/tipos/:orderType(field|office|lodging|dinner)",
  },
}

import type { Setup, SetupStep } from "@matula/domain/setup/schemas"
import { useNavigation } from "@react-navigation/native"

/** Returns a function that opens the screen where a step is done. */
export function useOpenSetupStep(setup: Setup): (step: SetupStep) => void {
  const { navigate } = useNavigation()
  const frontId = setup.frontId ?? undefined
  const teamId = setup.teamId ?? undefined
  const supplierId = setup.supplierId ?? undefined

  return (step) => {
    switch (step) {
      case "prices":
        return navigate("PricesForm")
      case "front":
        return navigate("FrontForm")
      case "team":
        return navigate("TeamForm", { frontId })
      case "employees":
        return navigate("EmployeeForm", { teamId })
      case "supplier":
        return navigate("SupplierForm", { frontId })
      case "restaurantUser":
        return navigate("MembershipForm", { role: "restaurant", supplierId })
      case "supervisor":
        return navigate("MembershipForm", { role: "supervisor", teamId })
    }
  }
}

import { EmployeeFormScreen } from "screens/employees/EmployeeFormScreen/EmployeeFormScreen"
import { EmployeeImportScreen } from "screens/imports/EmployeeImportScreen/EmployeeImportScreen"
import { ImportJobScreen } from "screens/imports/ImportJobScreen/ImportJobScreen"

import { useIsAdmin } from "../conditions"

export const employeeRoutes = {
  EmployeeForm: {
    if: useIsAdmin,
    screen: EmployeeFormScreen,
    linking: "funcionarios/cadastro/:employeeId?",
  },
  EmployeeImport: {
    if: useIsAdmin,
    screen: EmployeeImportScreen,
    linking: "funcionarios/importar",
  },
  ImportJob: {
    if: useIsAdmin,
    screen: ImportJobScreen,
    linking: "funcionarios/importacoes/:importJobId",
  },
}

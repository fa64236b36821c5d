import * as z from "zod"

import {
  idSchema,
  nameSchema,
  newRecordSchema,
  registrationSchema,
  textOrIntegerSchema,
} from "../api/fields"
import {
  booleanFilterSchema,
  idFilterSchema,
  pageQuerySchema,
  searchTextSchema,
} from "../api/lists"
import { formatNumber } from "../format/numbers"

const MAX_EMPLOYEES_PER_MOVE = 5000

const teamIdSchema = z.guid("Escolha a equipe.").pipe(idSchema)

export const employeeSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  fullName: z.string(),
  registration: z.string(),
  active: z.boolean(),
})
export type Employee = z.infer<typeof employeeSchema>

export const employeePageSchema = z.object({
  items: z.array(employeeSchema),
  nextCursor: z.string().nullable(),
  /** The employees that match the filters, on all pages. */
  totalCount: z.number(),
})
export type EmployeePage = z.infer<typeof employeePageSchema>

export const employeeQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  frontId: idFilterSchema,
  teamId: idFilterSchema,
  excludedTeamId: idSchema.optional(),
  active: booleanFilterSchema,
  searchText: searchTextSchema,
})
export type EmployeeQuery = z.infer<typeof employeeQuerySchema>

export const employeeFieldsSchema = z.object({
  fullName: nameSchema,
  registration: registrationSchema,
  teamId: teamIdSchema,
})
export type EmployeeFields = z.infer<typeof employeeFieldsSchema>

const employeeRequestSchema = employeeFieldsSchema.extend({
  registration: textOrIntegerSchema.pipe(registrationSchema),
})

export const newEmployeeSchema = newRecordSchema.extend(
  employeeRequestSchema.shape
)
export type NewEmployee = z.infer<typeof newEmployeeSchema>

export const employeeUpdateSchema = employeeRequestSchema
  .extend({ active: z.boolean() })
  .partial()
export type EmployeeUpdate = z.infer<typeof employeeUpdateSchema>

export const employeeMoveSchema = z.object({
  companyId: idSchema,
  teamId: teamIdSchema,
  employeeIds: z
    .array(idSchema)
    .min(1, "Escolha pelo menos um funcionário.")
    .max(
      MAX_EMPLOYEES_PER_MOVE,
      `Mova até ${formatNumber(MAX_EMPLOYEES_PER_MOVE)} funcionários de cada vez.`
    ),
})
export type EmployeeMove = z.infer<typeof employeeMoveSchema>

export const moveResultSchema = z.object({
  /** Excludes the employees who were already in the team. */
  movedCount: z.number(),
})
export type MoveResult = z.infer<typeof moveResultSchema>

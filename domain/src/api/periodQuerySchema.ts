import * as z from "zod"

import { MAX_REPORT_DAYS } from "../limits"
import { countPeriodDays } from "../time/calendar"
import { dateSchema } from "./fields"

export const periodQuerySchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .superRefine((period, context) => {
    const dayCount = countPeriodDays(period)
    if (dayCount < 1) {
      context.addIssue("A data final não pode ser anterior à inicial.")
    }
    if (dayCount > MAX_REPORT_DAYS) {
      context.addIssue(`O período pode ter até ${MAX_REPORT_DAYS} dias.`)
    }
  })

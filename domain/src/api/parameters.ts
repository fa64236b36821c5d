import * as z from "zod"

import { idSchema } from "./fields"

export const idParamsSchema = z.object({ id: idSchema })

export const companyQuerySchema = z.object({ companyId: idSchema })

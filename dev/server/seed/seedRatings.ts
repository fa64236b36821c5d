import {
  CRITERION_CODES,
  type CriterionCode,
} from "@matula/domain/ratings/criteria"
import type { Criterion } from "@matula/domain/ratings/schemas"
import { addMinutes, differenceInDays } from "date-fns"

import type { Database } from "../../../server/src/database/createDatabase"
import {
  type EncodedPhoto,
  encodePhoto,
} from "../../../server/src/media/encodePhoto"
import { insertPhoto } from "../../../server/src/media/insertPhoto"
import { createRating } from "../../../server/src/ratings/createRating"
import { testLogins } from "../../testLogins"
import { drawMealPhoto } from "./drawMealPhoto"
import { generateChance, generateInteger } from "./random"
import type { SeededCompany, SeededTeam } from "./seedCompanies"

const PHOTO_VARIANTS = [0, 1, 2, 3, 4, 5]
const DAYS_WITH_PHOTOS = 10

const PROBLEMS: Record<CriterionCode, { percent: number; comments: string[] }> =
  {
    temperature: {
      percent: 16,
      comments: ["O almoço chegou morno.", "O café já estava frio às 7h."],
    },
    quantity: {
      percent: 5,
      comments: ["Veio pouca carne.", "Faltou uma marmita."],
    },
    hygiene: { percent: 1, comments: ["A caixa térmica veio suja."] },
    packaging: {
      percent: 7,
      comments: ["Duas tampas vieram abertas.", "O feijão vazou na caixa."],
    },
    punctuality: {
      percent: 9,
      comments: ["Esperamos 20 minutos no balcão.", "O ônibus saiu atrasado."],
    },
    menu: {
      percent: 4,
      comments: ["O combinado era peixe.", "Não veio a fruta."],
    },
  }

const COMPLIMENTS = [
  "A equipe elogiou o tempero do feijão.",
  "Tudo certo, obrigado!",
  "O frango estava muito bom. Pode repetir na semana que vem.",
]

function generateCriterion(code: CriterionCode): Criterion {
  const { percent, comments } = PROBLEMS[code]
  if (!generateChance(percent)) {
    return { code, compliant: true, comment: null }
  }
  const comment = comments[generateInteger(0, comments.length - 1)] ?? null
  return { code, compliant: false, comment }
}

async function seedTeamRatings(
  db: Database,
  { id: teamId, supervisor }: SeededTeam,
  photos: EncodedPhoto[],
  now: Date
): Promise<void> {
  const pickups = await db
    .selectFrom("statusEvents")
    .innerJoin("orders", "orders.id", "statusEvents.orderId")
    .select(["statusEvents.orderId", "statusEvents.at"])
    .where("orders.teamId", "=", teamId)
    .where("statusEvents.toStatus", "=", "picked_up")
    .orderBy("orders.orderNumber")
    .execute()

  // The test login always has orders to rate.
  const isTestLogin = supervisor.user.email === testLogins.supervisor.email
  for (const pickup of isTestLogin ? pickups.slice(0, -3) : pickups) {
    const ratedAt = addMinutes(pickup.at, generateInteger(40, 150))
    if (ratedAt > now || !generateChance(70)) {
      continue
    }
    const criteria = CRITERION_CODES.map(generateCriterion)
    const isCompliant = criteria.every(({ compliant }) => compliant)
    const note = (isCompliant && COMPLIMENTS[generateInteger(0, 9)]) || null

    const mediaIds: string[] = []
    const isRecent = differenceInDays(now, ratedAt) < DAYS_WITH_PHOTOS
    for (const photo of isRecent ? photos : []) {
      if (generateChance(isCompliant ? 8 : 35)) {
        const { mediaId } = await insertPhoto(db, supervisor, photo, ratedAt)
        mediaIds.push(mediaId)
      }
    }
    const submission = { criteria, note, mediaIds }
    await createRating(db, supervisor, pickup.orderId, submission, ratedAt)
  }
}

/** Rates most picked-up orders through the server's own operations. */
export async function seedRatings(
  db: Database,
  companies: SeededCompany[],
  now: Date
): Promise<void> {
  const photos = await Promise.all(
    PHOTO_VARIANTS.map((variant) => drawMealPhoto(variant).then(encodePhoto))
  )
  for (const team of companies.flatMap((company) => company.teams)) {
    await seedTeamRatings(db, team, photos, now)
  }
}

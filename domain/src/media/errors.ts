import { defineError } from "../errors/defineError"
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_UNATTACHED_PHOTOS,
  UNATTACHED_PHOTO_RETENTION_DAYS,
} from "../limits"

const MAX_MEGABYTES = MAX_PHOTO_BYTES / 1024 / 1024
const MAX_MEGAPIXELS = MAX_PHOTO_PIXELS / 1_000_000

export const mediaErrors = {
  photo_missing: defineError(422, () => "Envie a foto no campo “file”."),
  photo_empty: defineError(422, () => "O arquivo está vazio."),
  photo_too_large: defineError(
    413,
    () => `A foto passa do limite de ${MAX_MEGABYTES} MB.`
  ),
  photo_resolution_too_high: defineError<{ width: number; height: number }>(
    413,
    () => `A foto passa do limite de ${MAX_MEGAPIXELS} megapixels.`
  ),
  photo_unreadable: defineError(
    422,
    () => "O arquivo está incompleto ou não é uma foto JPEG, PNG ou WebP."
  ),
  too_many_unattached_photos: defineError(
    422,
    () =>
      `Você chegou ao limite de ${MAX_UNATTACHED_PHOTOS} fotos sem avaliação. Envie as avaliações pendentes ou aguarde: essas fotos são apagadas em ${UNATTACHED_PHOTO_RETENTION_DAYS} dias.`
  ),
  unknown_photos: defineError<{ mediaIds: string[] }>(
    404,
    () => "Há fotos que não estão mais no servidor. Envie-as novamente."
  ),
  photos_already_attached: defineError<{ mediaIds: string[] }>(
    422,
    () => "Há fotos que já fazem parte de outra avaliação."
  ),
  invalid_photo_url: defineError(
    403,
    () => "O endereço desta foto expirou ou é inválido."
  ),
}

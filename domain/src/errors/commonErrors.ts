import { formatNumber } from "../format/numbers"
import { defineError } from "./defineError"

const BYTES_PER_MEGABYTE = 1024 * 1024

export const commonErrors = {
  invalid_input: defineError<{ issues: { path: string; message: string }[] }>(
    422,
    ({ issues }) => [...new Set(issues.map((issue) => issue.message))].join(" ")
  ),
  malformed_request: defineError<{ reason: string }>(
    422,
    () => "Não foi possível ler os dados enviados."
  ),
  body_too_large: defineError<{ limitBytes: number }>(
    413,
    ({ limitBytes }) =>
      `Os dados enviados passam do limite de ${formatNumber(limitBytes / BYTES_PER_MEGABYTE)} MB.`
  ),
  unauthenticated: defineError(
    401,
    () => "Sua sessão expirou. Entre novamente."
  ),
  forbidden: defineError<{ action: string; companyId?: string }>(
    403,
    () => "Seu acesso não permite esta ação."
  ),
  not_found: defineError<{ resource: string; id?: string }>(
    404,
    () => "Este registro não existe ou está fora do seu acesso."
  ),
  duplicate_id: defineError<{ id: string }>(
    409,
    () => "Este cadastro já foi salvo."
  ),
  rate_limited: defineError(
    429,
    () => "Muitas tentativas. Aguarde um minuto e tente novamente."
  ),
  database_unavailable: defineError(
    503,
    () => "O serviço está indisponível no momento. Tente novamente."
  ),
  internal_error: defineError(
    500,
    () => "Ocorreu um erro inesperado. Tente novamente."
  ),
}

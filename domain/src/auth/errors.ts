import { defineError } from "../errors/defineError"
import { CODE_LIFETIME_MINUTES } from "./schemas"

export const authErrors = {
  unknown_email: defineError(
    404,
    () => "O acesso é concedido pela sua empresa"
  ),
  invalid_code: defineError(
    401,
    () => "Código incorreto ou expirado. Confira o e-mail ou peça outro."
  ),
  too_many_codes: defineError<{ codeCount: number; hasValidCode: boolean }>(
    429,
    ({ codeCount, hasValidCode }) =>
      hasValidCode
        ? `Já enviamos ${codeCount} códigos. Use um deles ou aguarde ${CODE_LIFETIME_MINUTES} minutos para pedir outro.`
        : `Os códigos enviados deixaram de valer após várias tentativas incorretas. Aguarde ${CODE_LIFETIME_MINUTES} minutos para pedir outro.`
  ),
  sign_in_blocked: defineError<{ failureCount: number }>(
    429,
    ({ failureCount }) =>
      `A entrada foi bloqueada por até 24 horas após ${failureCount} códigos incorretos.`
  ),
  mail_unavailable: defineError(
    503,
    () => "Não foi possível enviar o e-mail com o código. Tente novamente."
  ),
}

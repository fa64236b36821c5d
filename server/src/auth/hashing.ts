import { createHash, createHmac } from "node:crypto"

/** Keyed, because a plain hash of 6 digits is reversed by enumeration. */
export function hashCode(
  secretKey: string,
  userId: string,
  code: string
): string {
  return createHmac("sha256", secretKey)
    .update(`code:${userId}:${code}`)
    .digest("hex")
}

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex")
}

import type { Session } from "@matula/domain/auth/schemas"
import { useAppSelector } from "store/hooks"
import { selectUser } from "store/session/slice"

export function useCurrentUser(): Session["user"] {
  const user = useAppSelector(selectUser)
  if (!user) {
    throw new Error("useCurrentUser requires a session")
  }
  return user
}

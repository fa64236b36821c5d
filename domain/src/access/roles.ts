export const ROLES = [
  "supervisor",
  "admin",
  "management",
  "restaurant",
  "spectator",
] as const

export type Role = (typeof ROLES)[number]

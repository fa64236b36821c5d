export type TokenStorage = {
  loadToken: () => Promise<string | null>
  saveToken: (token: string) => Promise<void>
  clearToken: () => Promise<void>
}

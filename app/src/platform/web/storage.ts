import type { KeyValueStorage } from "../KeyValueStorage"
import type { TokenStorage } from "../TokenStorage"

const TOKEN_KEY = "matula:token"

function addChangeListener(key: string, listener: () => unknown): void {
  addEventListener("storage", (event) => {
    if (event.key === key) {
      listener()
    }
  })
}

/** Browser tabs share one session, so each follows a sign-in or a sign-out. */
export function reloadOnTokenChange(): void {
  addChangeListener(TOKEN_KEY, () => location.reload())
}

export const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  addChangeListener,
}

export const tokenStorage: TokenStorage = {
  loadToken: () => keyValueStorage.getItem(TOKEN_KEY),
  saveToken: (token) => keyValueStorage.setItem(TOKEN_KEY, token),
  clearToken: () => keyValueStorage.removeItem(TOKEN_KEY),
}

import type { KeyValueStorage } from "../KeyValueStorage"
import type { TokenStorage } from "../TokenStorage"

const TOKEN_KEY = "matula:token"

export const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
}

export const tokenStorage: TokenStorage = {
  loadToken: () => keyValueStorage.getItem(TOKEN_KEY),
  saveToken: (token) => keyValueStorage.setItem(TOKEN_KEY, token),
  clearToken: () => keyValueStorage.removeItem(TOKEN_KEY),
}

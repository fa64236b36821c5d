import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain"

import type { TokenStorage } from "../TokenStorage"

const service = "br.com.matula.session"

export const tokenStorage: TokenStorage = {
  async loadToken() {
    try {
      const credentials = await getGenericPassword({ service })
      return credentials ? credentials.password : null
    } catch (error) {
      // A system update can invalidate the Keystore key; the user signs in again.
      console.warn("Cannot decrypt the session token", error)
      return null
    }
  },
  async saveToken(token) {
    // No user authentication: the event feed reads the token with the screen off.
    const storage = STORAGE_TYPE.AES_GCM_NO_AUTH
    await setGenericPassword("session", token, { service, storage })
  },
  async clearToken() {
    await resetGenericPassword({ service })
  },
}

import "testing/nativeModules"

import { NativeModules } from "react-native"

import { createKeyValueStorage } from "../createKeyValueStorage"
import { tokenStorage } from "../tokenStorage"

// In Jest, MMKV uses its own in-memory instance, but still imports Nitro.
jest.mock("react-native-nitro-modules", () => ({}))

describe("tokenStorage", () => {
  const keychain = NativeModules.RNKeychainManager
  const service = "br.com.matula.session"

  it("saves the token under a key that needs no user authentication", async () => {
    await tokenStorage.saveToken("token")

    expect(keychain.setGenericPasswordForOptions.mock.lastCall).toMatchObject([
      { service, storage: "KeystoreAESGCM_NoAuth" },
      "session",
      "token",
    ])
  })

  it("rejects when the Keystore refuses the token", async () => {
    keychain.setGenericPasswordForOptions.mockRejectedValueOnce(
      new Error("E_STORAGE_ACCESS_ERROR")
    )

    await expect(tokenStorage.saveToken("token")).rejects.toThrow(
      "E_STORAGE_ACCESS_ERROR"
    )
  })

  it.each([
    [{ password: "token" }, "token"],
    [false, null],
  ])("loads the entry %j as %j", async (entry, expectedToken) => {
    keychain.getGenericPasswordForOptions.mockResolvedValueOnce(entry)

    expect(await tokenStorage.loadToken()).toBe(expectedToken)
  })

  it("has no token when the entry cannot be decrypted", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {})
    keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
      new Error("E_STORAGE_ACCESS_ERROR")
    )

    expect(await tokenStorage.loadToken()).toBeNull()
  })

  it("clears the entry", async () => {
    await tokenStorage.clearToken()

    expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({
      service,
    })
  })
})

describe("keyValueStorage", () => {
  it.each(["Conceição", ""])("returns the stored value %j", async (value) => {
    const storage = createKeyValueStorage()

    await storage.setItem("key", value)

    expect(await storage.getItem("key")).toBe(value)
  })

  it("returns null for a removed key", async () => {
    const storage = createKeyValueStorage()
    await storage.setItem("key", "value")

    await storage.removeItem("key")

    expect(await storage.getItem("key")).toBeNull()
  })
})

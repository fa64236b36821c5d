import { expect, it } from "vitest"

import { createTestCompany } from "../../testing/fixtures"
import { uploadTestPhoto } from "../../testing/ratingFixtures"
import { clock, server } from "../../testing/testServer"

async function uploadPhoto() {
  return uploadTestPhoto((await createTestCompany()).supervisor)
}

it("serves a signed URL without a session, cacheable until it expires", async () => {
  const { url } = await uploadPhoto()

  const response = await server.inject(url)

  expect(response.statusCode).toBe(200)
  expect(response.headers).toMatchObject({
    "content-type": "image/jpeg",
    "cache-control": "private, max-age=55800, immutable",
  })
})

it.each([
  [12, 200],
  [24, 403],
])("answers after %i hours with %i", async (hourCount, expectedStatus) => {
  const { url } = await uploadPhoto()

  clock.advanceMinutes(hourCount * 60)

  expect((await server.inject(url)).statusCode).toBe(expectedStatus)
})

it.each([
  ["no query string", /\?.*/, ""],
  ["a later expiry", "expires=", "expires=9"],
  ["a shorter signature", /.$/, ""],
  ["another signature", /signature=.*/, `signature=${"0".repeat(64)}`],
])("returns 403 for a URL with %s", async (_change, pattern, replacement) => {
  const { url } = await uploadPhoto()

  const response = await server.inject(url.replace(pattern, replacement))

  expect(response.statusCode).toBe(403)
})

it("returns 403 for the signature of another photo", async () => {
  const photo = await uploadPhoto()
  const otherPhoto = await uploadPhoto()

  const response = await server.inject(
    photo.url.replace(photo.mediaId, otherPhoto.mediaId)
  )

  expect(response.statusCode).toBe(403)
})

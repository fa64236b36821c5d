import { afterAll, beforeAll, beforeEach, inject } from "vitest"

import { clock, mailer, startTestServer, stopTestServer } from "./testServer"

beforeAll(() => startTestServer(inject("templateDatabaseName")))

beforeEach(() => {
  clock.setLocalTime("2027-01-08 05:30")
  mailer.reset()
})

afterAll(stopTestServer)

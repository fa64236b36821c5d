import type { InjectOptions } from "fastify"

import { server } from "./testServer"

export type TestClient = ReturnType<typeof createTestClient>

/** Calls the API with `token`, or without a session when it is omitted. */
export function createTestClient(token?: string) {
  function sendRequest(
    method: InjectOptions["method"],
    path: string,
    body?: object
  ) {
    const headers = token ? { authorization: `Bearer ${token}` } : {}
    return server.inject({ method, url: `/api${path}`, headers, body })
  }

  return {
    get: (path: string) => sendRequest("GET", path),
    post: (path: string, body: object) => sendRequest("POST", path, body),
    put: (path: string, body: object) => sendRequest("PUT", path, body),
    patch: (path: string, body: object) => sendRequest("PATCH", path, body),
    delete: (path: string) => sendRequest("DELETE", path),
  }
}

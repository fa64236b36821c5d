import { once } from "node:events"
import http from "node:http"
import net, { type AddressInfo } from "node:net"
import { pipeline } from "node:stream"
import { buffer } from "node:stream/consumers"

export type NetworkFault =
  /** The server never receives the request. */
  | "dropRequest"
  /** The server handles the request, and the connection closes. */
  | "dropResponse"
  /** The connection closes halfway through the response body. */
  | "truncateResponse"
  /** The response waits for `releaseResponses`. */
  | "delayResponse"
  /** A gateway's HTML error page replaces the response. */
  | "badGateway"

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>

/** A local reverse proxy to `targetOrigin` that injects network faults. */
export async function startFaultProxy(targetOrigin: string) {
  const { hostname, port } = new URL(targetOrigin)
  const sockets = new Set<net.Socket>()
  const delayedResponses: (() => void)[] = []
  let rule: { fault: NetworkFault; requestPattern: RegExp } | null = null

  async function forwardRequest(request: http.IncomingMessage) {
    const { method, url: path, headers } = request
    const upstream = http.request({ hostname, port, method, path, headers })
    const [response] = await once(request.pipe(upstream), "response")
    return {
      statusCode: response.statusCode as number,
      headers: response.headers as http.IncomingHttpHeaders,
      body: await buffer(response),
    }
  }

  async function handleRequest(
    request: http.IncomingMessage,
    response: http.ServerResponse
  ) {
    const requestLine = `${request.method} ${request.url}`
    const fault = rule?.requestPattern.test(requestLine) ? rule.fault : null

    if (fault === "dropRequest") {
      return response.destroy()
    }

    const { statusCode, headers, body } = await forwardRequest(request)
    const writeHead = () => response.writeHead(statusCode, headers)
    switch (fault) {
      case "dropResponse":
        return response.destroy()
      case "truncateResponse":
        return writeHead().write(body.subarray(0, body.length / 2), () =>
          response.destroy()
        )
      case "delayResponse":
        return delayedResponses.push(() => writeHead().end(body))
      case "badGateway":
        return response.writeHead(502).end("<h1>Bad Gateway</h1>")
      default:
        return writeHead().end(body)
    }
  }

  function tunnelWebSocket(request: http.IncomingMessage, socket: net.Socket) {
    const upstream = net.connect(Number(port), hostname)
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`
    )
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join("")}\r\n`)
    pipeline(socket, upstream, socket, () => upstream.destroy())
  }

  const server = http.createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy())
  })
  server.on("upgrade", tunnelWebSocket)
  server.on("connection", (socket) => sockets.add(socket))
  await once(server.listen(0, "127.0.0.1"), "listening")

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** `requestPattern` is tested against, for example, "POST /api/orders". */
    injectFault(fault: NetworkFault, requestPattern: RegExp) {
      rule = { fault, requestPattern }
    },
    clearFault() {
      rule = null
    },
    releaseResponses() {
      delayedResponses.splice(0).forEach((sendResponse) => sendResponse())
    },
    async stop() {
      sockets.forEach((socket) => socket.destroy())
      await once(server.close(), "close")
    },
  }
}

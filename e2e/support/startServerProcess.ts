import { spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"

export type ServerEnvironment = NodeJS.ProcessEnv & {
  DATABASE_URL: string
  SMTP_URL: string
}

/** Starts the production build on a free port. `npm run build` must have run. */
export async function startServerProcess(environment: ServerEnvironment) {
  const child = spawn(process.execPath, ["server/dist/main.js"], {
    env: {
      MAIL_FROM: "matula@matula.example",
      SECRET_KEY: "a-test-secret-key-of-32-characters",
      PORT: "0",
      ...environment,
    },
  })
  const exit = once(child, "close")
  const outputLines: string[] = []

  const origin = await new Promise<string>((resolve, reject) => {
    child.once("close", (code) =>
      reject(
        new Error(`The server exited with ${code}: ${outputLines.join("\n")}`)
      )
    )
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        outputLines.push(line)
        const address = line.match(/listening at (http:[^"]+)/)?.[1]
        if (address) {
          resolve(address)
        }
      })
    }
  })
  child.stderr.pipe(process.stderr)

  /** Returns the exit code, which is null when the signal killed the process. */
  async function stop(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal)
    await exit
    return child.exitCode
  }
  return { origin, child, outputLines, stop }
}

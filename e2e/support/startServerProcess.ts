import { spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"

/** Starts the production build on a free port. `npm run build` must have run. */
export async function startServerProcess(
  environment: { DATABASE_URL: string; SMTP_URL: string } & NodeJS.ProcessEnv
) {
  const child = spawn(process.execPath, ["server/dist/main.js"], {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      MAIL_FROM: "matula@matula.example",
      SECRET_KEY: "a-test-secret-key-of-32-characters",
      PORT: "0",
      ...environment,
    },
  })
  const exit = once(child, "exit")
  const logLines = createInterface({ input: child.stdout })

  const origin = await new Promise<string>((resolve, reject) => {
    child.once("exit", (code) =>
      reject(new Error(`The server exited with code ${code}`))
    )
    logLines.on("line", (line) => {
      const address = line.match(/listening at (http:[^"]+)/)?.[1]
      if (address) {
        resolve(address)
      }
    })
  })

  async function stop(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal)
    await exit
  }
  return { origin, child, logLines, stop }
}

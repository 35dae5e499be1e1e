import { execFile, spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { promisify } from "node:util"

import { registerCleanup } from "@test/support/cleanup"
import { waitUntil } from "@test/support/waitUntil"

import { describeWithPostgres } from "./stores"

const RELAY_DIRECTORY = path.join(__dirname, "../../../apps/relay")

const runCommand = promisify(execFile)

let buildDirectory: string

/** Defines tests that run the production build as separate processes. */
export function describeWithBuild(title: string, defineTests: () => void) {
  describeWithPostgres(title, () => {
    beforeAll(async () => {
      buildDirectory = await mkdtemp(path.join(tmpdir(), "alcove-relay-build-"))
      const args = ["run", "build", "--", `--outdir=${buildDirectory}`]
      await runCommand("npm", args, { cwd: RELAY_DIRECTORY })
    })
    afterAll(() => rm(buildDirectory, { recursive: true }))
    defineTests()
  })
}

function createProcessOptions(databaseUrl: string) {
  return {
    cwd: buildDirectory,
    env: {
      NODE_ENV: "production" as const,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: path.join(buildDirectory, "media"),
      HOST: "127.0.0.1",
      PORT: "0",
      METRICS_PORT: "0",
    },
  }
}

/** Runs `main.js` or `admin.js` to its end. Rejects if the exit code is not 0. */
export function runBuiltScript(databaseUrl: string, ...args: string[]) {
  return runCommand(process.execPath, args, createProcessOptions(databaseUrl))
}

export async function startRelayProcess(databaseUrl: string) {
  const child = spawn(process.execPath, ["main.js"], createProcessOptions(databaseUrl))
  const closure = once(child, "close")
  let output = ""
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk))

  async function stopProcess(signal: "SIGTERM" | "SIGKILL") {
    child.kill(signal)
    const [exitCode] = await closure
    return exitCode
  }

  registerCleanup(() => stopProcess("SIGKILL"))
  const { url, metricsUrl }: { url: string; metricsUrl: string } = await waitUntil(() => {
    const startLine = output.split("\n").find((line) => line.includes("relay started"))
    if (!startLine) throw new Error(`the relay has not started; its output is: ${output}`)
    return JSON.parse(startLine)
  })
  return { url, metricsUrl, stop: stopProcess, getOutput: () => output }
}

import { DEFAULT_RELAY_LIMITS } from "@alcove/protocol"
import { existsSync } from "node:fs"
import { z } from "zod"

const ENVIRONMENT_FILE = ".env"

const portSchema = z.coerce.number().int().min(0).max(65_535)
const countSchema = z.coerce.number().int().positive()
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "expected an IP address or CIDR range",
})

const configSchema = z.object({
  DATABASE_URL: z
    .string({ error: "required" })
    .regex(/^postgres(ql)?:\/\//, "expected a postgres:// URL"),
  MEDIA_DIRECTORY: z.string({ error: "required" }),
  HOST: z.string().default("0.0.0.0"),
  PORT: portSchema.default(4000),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: portSchema.default(9464),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .pipe(z.array(proxySchema))
    .optional(),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
  MAX_INVITES_PER_HOUR: countSchema.default(DEFAULT_RELAY_LIMITS.maxInvitesPerHour),
  MAX_REDEMPTIONS_PER_HOUR: countSchema.default(DEFAULT_RELAY_LIMITS.maxRedemptionsPerHour),
  MAX_REQUESTS_PER_MINUTE: countSchema.default(DEFAULT_RELAY_LIMITS.maxRequestsPerMinute),
})

export type RelayConfig = z.infer<typeof configSchema>

/** Treats an empty variable as unset. Throws an error that names every invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): RelayConfig {
  const entries = Object.entries(environment).filter(([, value]) => value?.trim())
  const result = configSchema.safeParse(Object.fromEntries(entries))
  if (result.success) return result.data
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`)
  throw new Error(["Invalid environment:", ...lines].join("\n"))
}

/** Reads the process environment, then `.env` in the working directory for what is unset. */
export function loadConfig(): RelayConfig {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE)
  return parseConfig(process.env)
}

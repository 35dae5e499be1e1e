import type { z } from "zod"

import { RelayError } from "../RelayError"

/** Returns the validated `payload`, or throws a refusal that names each invalid field. */
export function parsePayload<Output>(schema: z.ZodType<Output>, payload: unknown): Output {
  const result = schema.safeParse(payload)
  if (result.success) return result.data
  const { issues } = result.error
  const isTooLarge = issues.some(({ code, path }) => code === "too_big" && path[0] === "ciphertext")
  const message = issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`).join("; ")
  throw new RelayError(isTooLarge ? "tooLarge" : "invalidRequest", message)
}

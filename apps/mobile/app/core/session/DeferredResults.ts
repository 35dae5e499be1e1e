import type { z } from "zod"

type ResultName = "pickedMedia" | "pickedContact" | "driveSignIn"

/**
 * Holds, in memory, a system screen's result that arrived after its vault had locked, until that
 * same vault is unlocked again.
 */
export class DeferredResults {
  private readonly results = new Map<string, unknown>()

  putResult(vaultId: string, name: ResultName, result: unknown): void {
    this.results.set(`${vaultId}/${name}`, result)
  }

  /** Returns the result once, or null when none is waiting. */
  takeResult<Result>(vaultId: string, name: ResultName, schema: z.ZodType<Result>): Result | null {
    const key = `${vaultId}/${name}`
    const result = this.results.get(key)
    this.results.delete(key)
    return result === undefined ? null : schema.parse(result)
  }
}

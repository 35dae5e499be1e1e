import { InMemoryRelayStore } from "@dev/relay/InMemoryRelayStore"
import { registerCleanup } from "@test/support/cleanup"

import { createScratchSchema } from "./scratchSchema"
import { connectPostgres } from "../../../apps/relay/src/storage/postgres/connectPostgres"
import type { RelayStore } from "../../../apps/relay/src/storage/RelayStore"

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL ?? ""

export type CreateStore = () => Promise<RelayStore>

export function describeWithPostgres(title: string, defineTests: () => void) {
  if (TEST_DATABASE_URL) return describe(title, defineTests)
  const skippedTitle = `${title} (skipped: TEST_DATABASE_URL is not set)`
  // Jest's default reporter counts skipped tests without printing their titles.
  process.stderr.write(`${skippedTitle}\n`)
  describe.skip(skippedTitle, defineTests)
}

/** Returns the URL of a schema that is dropped after the current test. */
export async function createTestDatabase() {
  const schema = await createScratchSchema(TEST_DATABASE_URL)
  registerCleanup(schema.drop)
  return schema.url
}

export const createInMemoryStore: CreateStore = async () => new InMemoryRelayStore()

async function createPostgresStore() {
  const postgres = await connectPostgres(await createTestDatabase())
  registerCleanup(postgres.close)
  return postgres.store
}

/** The store contract: runs the same tests on PostgreSQL and on its in-memory replacement. */
export function describeEachStore(title: string, defineTests: (createStore: CreateStore) => void) {
  describe(`${title}, in memory`, () => defineTests(createInMemoryStore))
  describeWithPostgres(`${title}, on PostgreSQL`, () => defineTests(createPostgresStore))
}

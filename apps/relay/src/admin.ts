import { loadConfig } from "./config"
import { exitWithError } from "./exitWithError"
import { runAdminCommand } from "./runAdminCommand"
import { connectPostgres } from "./storage/postgres/connectPostgres"

async function main(): Promise<void> {
  const postgres = await connectPostgres(loadConfig().DATABASE_URL)
  console.log(await runAdminCommand(postgres.store, process.argv.slice(2)))
  await postgres.close()
}

main().catch(exitWithError)

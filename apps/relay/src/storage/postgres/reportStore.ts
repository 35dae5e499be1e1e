import { desc } from "drizzle-orm"
import type { NodePgDatabase } from "drizzle-orm/node-postgres"

import type { ReportStore } from "../RelayStore"
import { reports } from "./schema"

export function createReportStore(database: NodePgDatabase): ReportStore {
  return {
    async insert(report) {
      await database.insert(reports).values(report).onConflictDoNothing()
    },

    async listAll() {
      return database.select().from(reports).orderBy(desc(reports.createdAt))
    },
  }
}

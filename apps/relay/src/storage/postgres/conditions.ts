import { and, type Column, eq, type SQL, sql } from "drizzle-orm"

import type { RouteFilter } from "../RelayStore"

/** Like `inArray`, but with one array parameter, so `values` can exceed 65,535 entries. */
export function matchAny(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`
}

export function matchRoute(
  table: { senderId: Column; recipientId: Column },
  { senderId, recipientId }: RouteFilter,
): SQL | undefined {
  return and(
    senderId === undefined ? undefined : eq(table.senderId, senderId),
    recipientId === undefined ? undefined : eq(table.recipientId, recipientId),
  )
}

import { customType } from "drizzle-orm/sqlite-core"

/** A BLOB column read as `Uint8Array`. drizzle's own `blob` needs `Buffer`, which Hermes lacks. */
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => "blob" })

export type SqlValue = string | number | Uint8Array | null

export interface DatabaseConnection {
  /** Runs one statement and returns its rows as positional values. */
  execute(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>
  close(): Promise<void>
}

export interface DatabaseDriver {
  /** Opens a new, unshared connection, creating the file when it is missing. */
  openConnection(directory: string, fileName: string): Promise<DatabaseConnection>
}

export const backupMigration: string[] = []

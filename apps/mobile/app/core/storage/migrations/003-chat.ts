export const chatMigration: string[] = []

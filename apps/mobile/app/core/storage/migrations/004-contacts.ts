export const contactsMigration: string[] = []

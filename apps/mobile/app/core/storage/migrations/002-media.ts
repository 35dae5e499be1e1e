export const mediaMigration: string[] = []

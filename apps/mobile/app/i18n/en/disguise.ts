export const disguise = {} as const

export type VaultRouteParams = { Album: { albumId: string } }

export type LockRouteParams = { Lock: undefined }

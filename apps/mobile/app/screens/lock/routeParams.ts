export type LockRouteParams = { Lock: undefined; KeysMissing: undefined }

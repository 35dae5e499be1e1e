export type BackupRouteParams = { Backup: undefined; RecoveryKey: undefined; Restore: undefined }

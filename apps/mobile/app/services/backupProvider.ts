export interface BackupProvider {
  /** False in a build that has no Google client id. */
  readonly isConfigured: boolean
}

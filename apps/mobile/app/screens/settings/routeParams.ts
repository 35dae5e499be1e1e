export type SettingsRouteParams = { ChangePin: undefined }

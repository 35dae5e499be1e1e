export type ExportRouteParams = { Export: undefined }

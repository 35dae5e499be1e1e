export type ContactRouteParams = { Contacts: undefined }

export type DisguiseRouteParams = { Disguise: undefined; DisguiseSettings: undefined }

export const disguiseRoutes = <></>

export const disguiseSettingsRoutes = <></>

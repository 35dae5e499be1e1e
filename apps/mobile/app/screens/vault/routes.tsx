export const vaultRoutes = <></>
